import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { notificationKinds, refusalStatuses } from '@water/core';
import { en } from './en';
import { hi } from './hi';

function flatten(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
}

const source = ['app', 'components', 'constants', 'hooks', 'services', 'store', 'utils']
  .map((folder) => path.join(__dirname, '..', folder))
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((it) => path.join(folder, it)),
  )
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');

const keys = flatten(en).map(([key]) => key.replace(/_(zero|one|other)$/, ''));
/** Each quoted key in the source. `${…}` inside one stands for any one name. */
const mentions = Array.from(
  source.matchAll(
    new RegExp(`['"\`]((?:${Object.keys(en).join('|')})\\.(?:[\\w.]|\\$\\{.*?\\})+)['"\`]`, 'g'),
  ),
  ([, key = '']) => ({
    key,
    pattern: new RegExp(`^${key.replace(/\$\{.*?\}/g, '\\w+').replaceAll('.', '\\.')}$`),
  }),
);

test('every key that the app uses has a text', () => {
  const missing = mentions.filter(({ pattern }) => !keys.some((key) => pattern.test(key)));
  expect(missing.map(({ key }) => key)).toEqual([]);
});

test('every text is used', () => {
  expect(keys.filter((key) => !mentions.some(({ pattern }) => pattern.test(key)))).toEqual([]);
});

test('Hindi has the same keys and placeholders as English', () => {
  // "One" forms may spell their count out.
  const shape = (language: object) =>
    Object.fromEntries(
      flatten(language).map(([key, text]) => [key, new Set(text.match(/{{(?!count}).+?}}/g))]),
    );
  expect(shape(hi)).toEqual(shape(en));
});

test('no Hindi sentence ends on a number, where its full stop would read as a 1', () => {
  expect(
    flatten(hi).filter(([, text]) => /(\d|{{(amount|total|count|number)}})।/.test(text)),
  ).toEqual([]);
});

test('every refusal and notification of the server has a text', () => {
  const codes = [...Object.keys(refusalStatuses), 'offline', 'timeout'];
  expect(Object.keys(en.refusals.codes).sort()).toEqual(codes.sort());
  expect(Object.keys(en.notifications).sort()).toEqual([...notificationKinds].sort());
});
