import { renderHook } from '@testing-library/react-native';
import { useNextPage } from './useNextPage';

test.each([
  ['nothing', { isFetching: false, isFetchingNextPage: false }, [1, 1]],
  ['a refetch', { isFetching: true, isFetchingNextPage: false }, [0, 1]],
  ['the next page', { isFetching: true, isFetchingNextPage: true }, [0, 0]],
])('the end of a list, met with %s on its way, brings one page', (_, during, calls) => {
  const fetchNextPage = jest.fn();
  const idle = { hasNextPage: true, isFetching: false, isFetchingNextPage: false, fetchNextPage };
  const { result, rerender } = renderHook(useNextPage, { initialProps: { ...idle, ...during } });
  result.current();
  const atOnce = fetchNextPage.mock.calls.length;
  rerender(idle);
  expect([atOnce, fetchNextPage.mock.calls.length]).toEqual(calls);
});
