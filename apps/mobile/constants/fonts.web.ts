import Ionicons from '@expo/vector-icons/Ionicons';
import devanagari400 from '@fontsource/mukta/files/mukta-devanagari-400-normal.woff2';
import devanagari600 from '@fontsource/mukta/files/mukta-devanagari-600-normal.woff2';
import latin400 from '@fontsource/mukta/files/mukta-latin-400-normal.woff2';
import latin600 from '@fontsource/mukta/files/mukta-latin-600-normal.woff2';
import latin700 from '@fontsource/mukta/files/mukta-latin-700-normal.woff2';
import extended400 from '@fontsource/mukta/files/mukta-latin-ext-400-normal.woff2';
import extended600 from '@fontsource/mukta/files/mukta-latin-ext-600-normal.woff2';
import extended700 from '@fontsource/mukta/files/mukta-latin-ext-700-normal.woff2';
import ranges from '@fontsource/mukta/unicode.json';
import { font } from './theme';

/** The last part that holds a letter is fetched, so ₹ comes from the small Latin one. */
const RANGES = [ranges.devanagari, ranges['latin-ext'], ranges.latin];
const PARTS = {
  [font.regular]: [devanagari400, extended400, latin400],
  [font.medium]: [devanagari600, extended600, latin600],
  // Each weight of Devanagari is 100 kB, so the two bold ones share a file.
  [font.heavy]: [devanagari600, extended700, latin700],
};

// A browser fetches a part only when the page shows its letters, and draws the text meanwhile.
for (const [family, urls] of Object.entries(PARTS)) {
  urls.forEach((url, index) => {
    const options = { unicodeRange: RANGES[index], display: 'swap' } as const;
    document.fonts.add(new FontFace(family, `url("${url}")`, options));
  });
}

export const fontFiles = Ionicons.font;
