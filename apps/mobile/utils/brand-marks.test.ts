import { brandMarks } from './brand-marks';

test('brands on one shelf differ in colour and letters, and a brand keeps both in any case', () => {
  const brands = ['Bisleri', 'Bailley', 'Kinley', 'Pure Life', 'AQUAFINA', 'क्लियर', 'Vedica'];
  const markOf = brandMarks([...brands, 'bisleri']);
  const marks = brands.map(markOf);
  expect(marks.map(({ letters }) => letters)).toEqual(['Bi', 'Ba', 'Ki', 'PL', 'Aq', 'क्लिय', 'Ve']);
  expect(new Set(marks.map(({ ink }) => ink)).size).toBe(brands.length);
  expect(markOf('bisleri')).toEqual(markOf('Bisleri'));
});
