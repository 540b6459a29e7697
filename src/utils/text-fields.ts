import { trimToNull } from './text';

export const MAX_TEXT_LENGTHS = {
  name: 60,
  reference: 40,
  cableType: 60,
  location: 60,
  job: 60,
  note: 120,
} as const;

/** Trims `text`, maps blank to null, and throws when it exceeds the field's limit. */
export function normalizeText(
  field: keyof typeof MAX_TEXT_LENGTHS,
  text: string | null | undefined,
): string | null {
  const trimmedText = trimToNull(text);
  if (trimmedText !== null && trimmedText.length > MAX_TEXT_LENGTHS[field]) {
    throw new RangeError(
      `${field} has ${trimmedText.length} characters, above the limit of ${MAX_TEXT_LENGTHS[field]}`,
    );
  }
  return trimmedText;
}
