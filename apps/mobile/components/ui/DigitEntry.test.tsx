import { fireEvent, render, screen } from '@testing-library/react-native';
import { DigitEntry } from './DigitEntry';

test.each(['0042', '००४२', ' 00 42 ', '00-42', 'Code: 0042'])('%j fills in 0042', (typed) => {
  const onFilled = jest.fn();
  render(<DigitEntry label="Code" digits={4} value="" onChange={jest.fn()} onFilled={onFilled} />);
  fireEvent.changeText(screen.getByLabelText('Code'), typed);
  expect(onFilled.mock.calls).toEqual([['0042']]);
});
