import { contactsIn } from './contacts';

test.each([
  [
    'Asha Rao, care@pani.example, +91 98765 43210',
    ['mailto:care@pani.example', 'tel:+919876543210'],
  ],
  ['Call 011-2600 0011 or 1800 123 4567.', ['tel:01126000011', 'tel:18001234567']],
  ['Write at https://pani.example/help.', ['https://pani.example/help']],
  ['12 Janpath, New Delhi 110001, 9 to 6', []],
  ['javascript:alert(1)', []],
])('%s', (line, urls) => {
  expect(contactsIn(line).map(({ url }) => url)).toEqual(urls);
});
