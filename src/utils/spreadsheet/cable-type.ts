import { createGroupKey } from '../text';

/** The texts of the cells over which a cable type is spread. Each can be blank. */
export interface CableTypeParts {
  type: string;
  cores: string;
  size: string;
  /** The header of the size column, which can state the size's unit. */
  sizeHeader: string;
}

const BARE_GAUGE_PATTERN = /^\d{1,2}(\/0)?$/;

/** A number format turns `3` into `3.0` and `2.5` into `2.50`. */
function removeZeroDecimals(text: string): string {
  return /^\d+[.,]\d{1,2}$/.test(text) ? text.replace(/[.,]?0+$/, '') : text;
}

function formatSize({ cores, size, sizeHeader }: CableTypeParts): string {
  const isGauge = /awg/i.test(sizeHeader) && BARE_GAUGE_PATTERN.test(size);
  const fullSize = isGauge ? `${size} AWG` : size;
  if (cores === '' || size === '') return cores || fullSize;
  if (/^\d+ ?[gx×] ?\d/i.test(size)) return fullSize;
  if (/^\d+$/.test(cores)) return `${cores}x${fullSize}`;
  return /^\d+[gx×]$/i.test(cores) ? `${cores}${fullSize}` : `${cores} ${fullSize}`;
}

/** Splits `NYM-J 3x2,5` into `nym-j`, `3` and `2.5`. */
function listTerms(text: string): string[] {
  return createGroupKey(text)
    .replace(/(\d)[gx/](?=\d)/g, '$1 ')
    .split(' ');
}

/** Joins the parts to a name like `NYM-J 3x2.5`. A part that `type` contains is not repeated. */
export function joinCableType(parts: CableTypeParts): string {
  const { type } = parts;
  const [cores, size] = [removeZeroDecimals(parts.cores), removeZeroDecimals(parts.size)];
  if (cores === '' && size === '') return type;
  const typeTerms = listTerms(type);
  const isContained = listTerms(`${cores} ${size}`).every((term) => typeTerms.includes(term));
  return isContained ? type : `${type} ${formatSize({ ...parts, cores, size })}`.trim();
}
