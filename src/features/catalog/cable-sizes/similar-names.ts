import type { CableFamily } from '@/features/measure/cable-choices';
import { createGroupKey } from '@/utils/text';

/** A word, or a designation such as `12`, `1/0`, `3x1.5` or the `6a` of Cat6A. */
const TOKEN_PATTERN = /[a-z]+|\d+(?:[./x]\d+)*(?:[ae]\b)?/g;

function splitTokens(name: string): string[] {
  const key = createGroupKey(name)
    // The 2 of THWN-2 is a temperature rating, not a size.
    .replace(/(thwn|xhhw)-2\b/g, '$1')
    .replace(/(\d)g(?=\d)/g, '$1x')
    .replace(/(\d)-(?=\d)/g, '$1/')
    .replace(/\.0\b/g, '');
  return key.match(TOKEN_PATTERN) ?? [];
}

/** Returns those of `ownNames` that state both the family and the size of the table's `cableName`. */
export function findSimilarNames(
  families: CableFamily[],
  cableName: string,
  ownNames: string[],
): string[] {
  const family = families.find(({ cables }) => cables.some(({ name }) => name === cableName));
  // Another spelling of an existing name is that cable type already.
  const key = createGroupKey(cableName);
  if (!family || ownNames.some((name) => createGroupKey(name) === key)) return [];
  const familyPhrases = [family.name, ...family.aliases].map((name) => splitTokens(name).join(' '));
  const sizeTokens = splitTokens(cableName.slice(family.name.length)).filter((token) =>
    /\d/.test(token),
  );

  return ownNames.filter((ownName) => {
    const paddedName = ` ${splitTokens(ownName).join(' ')} `;
    const containsPhrase = (phrase: string): boolean => paddedName.includes(` ${phrase} `);
    return familyPhrases.some(containsPhrase) && sizeTokens.every(containsPhrase);
  });
}
