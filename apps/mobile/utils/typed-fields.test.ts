import { productDraft, productForm } from './product-form';
import { parseNumber, parseVolume } from './typed-fields';

test.each([
  ['120', 120],
  [' 1,200 ', 1200],
  ['1,00,000', 100_000],
  ['७.५', 7.5],
  ['7,5', null],
  ['-3', null],
  ['1e3', null],
  ['', null],
])('the number %j is %p', (typed, value) => {
  expect(parseNumber(typed)).toBe(value);
});

test.each([
  ['500', 500],
  ['50 ml', 50],
  ['५०० मि.ली.', 500],
  ['2', 2000],
  ['1.1L', 1100],
  ['5 Ltr.', 5000],
  ['1 लीटर', 1000],
  ['1 kg', null],
  ['ml', null],
])('the size %j is %p ml', (typed, value) => {
  expect(parseVolume(typed)).toBe(value);
});

test.each([
  { kind: 'can20l', sizeMl: 20_000, unitPricePaise: 40_05 },
  { kind: 'bottle', sizeMl: 60, unitPricePaise: 1 },
  { kind: 'bottle', sizeMl: 1_001, unitPricePaise: 10_000_00 },
] as const)('a product opened and saved untouched stays as it is: %j', (differing) => {
  const fields = { brand: 'Bisleri', inStock: 0, active: false, ...differing };
  expect(productForm.parse(productDraft({ id: '', supplierId: '', ...fields }))).toEqual(fields);
});
