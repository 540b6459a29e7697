// Usage: npm run build:icon-font [-- NAME...]
// Writes a subset of Lucide's font with the icons in icon-glyphs.json, plus each NAME.
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const GLYPHS_PATH = 'src/components/display/icon-glyphs.json';
const FONT_PATH = 'assets/fonts/Lucide.ttf';
// HarfBuzz rejects the font's ligature table, which the app does not use.
const SUBSET_OPTIONS = { targetFormat: 'sfnt' as const, dropTables: ['GSUB'] };

function readCodePoints(path: string): Record<string, number> {
  return JSON.parse(readFileSync(path, 'utf8')) as Record<string, number>;
}

async function buildIconFont(addedNames: string[]): Promise<void> {
  const lucideCodePoints = readCodePoints(require.resolve('lucide-static/font/codepoints.json'));
  const names = [...Object.keys(readCodePoints(GLYPHS_PATH)), ...addedNames].sort();
  const codePoints: Record<string, number> = {};
  for (const name of names) {
    const codePoint = lucideCodePoints[name];
    if (codePoint === undefined) throw new Error(`Lucide has no icon named "${name}"`);
    codePoints[name] = codePoint;
  }

  const lucideFont = readFileSync(require.resolve('lucide-static/font/lucide.ttf'));
  const characters = String.fromCodePoint(...Object.values(codePoints));
  writeFileSync(FONT_PATH, await subsetFont(lucideFont, characters, SUBSET_OPTIONS));
  writeFileSync(GLYPHS_PATH, `${JSON.stringify(codePoints, null, 2)}\n`);
}

void buildIconFont(process.argv.slice(2));
