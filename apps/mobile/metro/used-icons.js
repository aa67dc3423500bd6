const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');
const { globSync } = require('tinyglobby');

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCES = '{app,components,constants,hooks,services,store,utils}/**/*.{ts,tsx}';

/**
 * Cuts Ionicons down to the icons that the source names in quotes, each with its outline form,
 * and returns the new font's path.
 */
async function writeUsedIcons(root) {
  const glyphs = require(`${ICONS}/glyphmaps/Ionicons.json`);
  const codePoints = globSync(SOURCES, { cwd: root, absolute: true })
    .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? [])
    .flatMap((word) => [word, `${word}-outline`])
    .filter((name) => Object.hasOwn(glyphs, name))
    .map((name) => glyphs[name]);
  const whole = readFileSync(require.resolve(`${ICONS}/Fonts/Ionicons.ttf`));
  const file = path.join(root, 'generated/Ionicons.ttf');
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, await subsetFont(whole, String.fromCodePoint(...new Set(codePoints))));
  return file;
}

module.exports = { writeUsedIcons };
