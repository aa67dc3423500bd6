import { expect, test } from 'vitest';
import { isOlderVersion } from './versions';

test('versions compare part by part, as numbers', () => {
  const rising = ['0.1.0', '0.1.1', '0.9.2', '0.10.0', '1.0.0'];
  for (const [a, first] of rising.entries())
    for (const [b, second] of rising.entries()) expect(isOlderVersion(first, second)).toBe(a < b);
});
