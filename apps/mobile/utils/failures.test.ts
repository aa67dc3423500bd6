import '@/services/account/language';
import { describeFailure } from './failures';

test('a cart with too many products is told the limit', () => {
  const refusal = { code: 'invalid_input', field: 'items' };
  expect(describeFailure({ ...refusal, limit: 30 })).toContain('at most 30 different products');
  expect(describeFailure(refusal)).toBe('Check the cart and try again.');
});
