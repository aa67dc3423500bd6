import { brandInks } from '@/constants/theme';

export interface BrandMark {
  ink: string;
  letters: string;
}

/** A letter with the vowel signs and joined letters that belong to it. */
const LETTER = /[\p{L}\p{N}](?:\u094d\p{L}|\p{M})*/gu;

function lettersOf(brand: string): string {
  const [first = [], second] = brand.split(/\s+/).flatMap((word) => {
    const letters = word.match(LETTER);
    return letters ? [[...letters]] : [];
  });
  const next = second ? second[0]?.toUpperCase() : first[1]?.toLowerCase();
  return (first[0] ?? '').toUpperCase() + (next ?? '');
}

/** A colour and two letters for each brand. A brand keeps its colour unless another here has it. */
export function brandMarks(brands: string[]): (brand: string) => BrandMark {
  const inks = new Map<string, number>();
  for (const name of [...new Set(brands.map((brand) => brand.toLowerCase()))].sort()) {
    const taken = new Set(inks.values());
    let ink = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % brandInks.length;
    while (taken.has(ink) && taken.size < brandInks.length) ink = (ink + 1) % brandInks.length;
    inks.set(name, ink);
  }
  return (brand) => ({
    ink: brandInks[inks.get(brand.toLowerCase()) ?? 0] ?? brandInks[0],
    letters: lettersOf(brand),
  });
}
