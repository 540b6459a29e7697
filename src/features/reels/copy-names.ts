import { truncateText } from '@/utils/text';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';

/** Appends `suffix`, shortening `name` so that the result fits the name limit. */
export function buildCopyName(name: string, suffix: string): string {
  return `${truncateText(name, MAX_TEXT_LENGTHS.name - suffix.length - 1).trimEnd()} ${suffix}`;
}
