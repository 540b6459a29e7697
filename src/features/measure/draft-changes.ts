// The changes that the user and the app make to a draft. These functions are pure.
import type { ReelProperties } from '@/utils/database/schema/reels';
import type { Unit } from '@/utils/units';

import { type CableChoice, getCableSize } from './cable-choices';
import type { MeasureDraft } from './draft-schema';
import {
  CABLE_FIELDS,
  type CableField,
  DIMENSION_FIELDS,
  type DimensionField,
  getStoredTolerances,
  type InputMethod,
  isCableField,
  type MeasureField,
  STORED_FIELDS,
} from './fields';

/** The fields that determine the outer diameter, to which the top layer's fraction belongs. */
const OUTER_DIAMETER_FIELDS: MeasureField[] = ['outerDiameter', 'flangeDiameter', 'rimGap'];
/** The fields that describe the cable on one reel at one time. */
const READING_FIELDS: MeasureField[] = ['outerDiameter', 'rimGap', 'turnCount', 'grossWeight'];
const WEIGHT_FIELDS: MeasureField[] = ['grossWeight', 'emptyWeight', 'cableWeight'];

export function hasEntry({ entries }: MeasureDraft, field: MeasureField): boolean {
  return (entries[field] ?? '') !== '';
}

/** True for text that the user typed, and false for a value that the app filled in. */
export function hasTypedEntry(draft: MeasureDraft, field: MeasureField): boolean {
  return hasEntry(draft, field) && typeof draft.entries[field] === 'string';
}

function removeEntries(draft: MeasureDraft, fields: readonly MeasureField[]): MeasureDraft {
  const entries = { ...draft.entries };
  for (const field of fields) delete entries[field];
  return { ...draft, entries };
}

/** Removes the picked cable's name and weight, which hold only with its size. */
function removePickedCable(draft: MeasureDraft): MeasureDraft {
  if (!draft.pickedCable) return draft;
  const fields: MeasureField[] = hasTypedEntry(draft, 'cableWeight') ? [] : ['cableWeight'];
  return { ...removeEntries(draft, fields), pickedCable: null };
}

/** Removes the state that depended on the previous value of `field`. */
function removeDependentState(draft: MeasureDraft, field: MeasureField): MeasureDraft {
  if (isCableField(field)) return removePickedCable(draft);
  return OUTER_DIAMETER_FIELDS.includes(field) ? { ...draft, topLayerFraction: null } : draft;
}

export function setDraftText(draft: MeasureDraft, field: MeasureField, text: string): MeasureDraft {
  const entries = { ...draft.entries, [field]: text };
  return removeDependentState({ ...draft, entries, markDirection: null }, field);
}

export function setDraftUnit(draft: MeasureDraft, field: DimensionField, unit: Unit): MeasureDraft {
  if (unit === draft.units[field]) return draft;
  const nextDraft = { ...draft, units: { ...draft.units, [field]: unit } };
  return hasTypedEntry(draft, field) ? removeDependentState(nextDraft, field) : nextDraft;
}

export function setDraftMethod(draft: MeasureDraft, method: InputMethod): MeasureDraft {
  return method === draft.method ? draft : { ...draft, method, topLayerFraction: null };
}

/** Fills in stored columns. A null column empties its field, and an absent one keeps it. */
export function fillDraft(draft: MeasureDraft, properties: Partial<ReelProperties>): MeasureDraft {
  const entries = { ...draft.entries };
  for (const [field, column] of STORED_FIELDS) {
    const value = properties[column];
    if (value === null) delete entries[field];
    else if (value !== undefined) entries[field] = value;
  }
  return {
    ...draft,
    entries,
    tolerances: getStoredTolerances(properties),
    isFlat: Boolean(properties.cableWidthMm ?? properties.cableThicknessMm),
  };
}

/** A reel with no fill coefficient keeps that of `draft`. */
export function fillDraftFromReel(draft: MeasureDraft, reel: ReelProperties): MeasureDraft {
  return fillDraft(draft, { ...reel, fillCoefficient: reel.fillCoefficient ?? undefined });
}

/** Fills in a template for the reel that `draft` describes, whose flange and readings stay. */
export function mergeTemplate(
  draft: MeasureDraft,
  template: Partial<ReelProperties>,
): MeasureDraft {
  const flangeDiameterMm = template.flangeDiameterMm ?? undefined;
  return fillDraft(removePickedCable(draft), { ...template, flangeDiameterMm });
}

/** A template that replaces a core or a width starts another reel, without the previous readings. */
export function applyTemplate(
  draft: MeasureDraft,
  template: Partial<ReelProperties>,
): MeasureDraft {
  const replacesReel = hasEntry(draft, 'coreDiameter') || hasEntry(draft, 'width');
  if (!replacesReel) return mergeTemplate(draft, template);
  const staleFields: MeasureField[] = hasTypedEntry(draft, 'flangeDiameter')
    ? READING_FIELDS
    : [...READING_FIELDS, 'flangeDiameter'];
  return mergeTemplate({ ...removeEntries(draft, staleFields), topLayerFraction: null }, template);
}

export function applyCable(draft: MeasureDraft, cable: CableChoice): MeasureDraft {
  const cableWeightKgPerKm = cable.cableWeightKgPerKm ?? undefined;
  return {
    ...fillDraft(removePickedCable(draft), { ...cable, cableWeightKgPerKm }),
    pickedCable: { name: cable.name, source: cable.source, isImplied: false },
  };
}

/** Fills in what the reel's cable type remembers, and replaces no value that the user has given. */
export function applyImpliedCable(
  draft: MeasureDraft,
  cable: CableChoice | undefined,
): MeasureDraft {
  const userDraft = draft.pickedCable?.isImplied
    ? fillDraft(removePickedCable(draft), getCableSize({}))
    : draft;
  if (!cable || CABLE_FIELDS.some((field) => hasEntry(userDraft, field))) return userDraft;
  return {
    ...fillDraft(userDraft, hasEntry(userDraft, 'cableWeight') ? getCableSize(cable) : cable),
    pickedCable: { name: cable.name, source: cable.source, isImplied: true },
  };
}

/** Sets a size that was measured across turns. It refines a picked cable, whose name stays. */
export function applyMeasuredCableSize(
  draft: MeasureDraft,
  field: CableField,
  sizeMm: number,
  toleranceMm: number,
): MeasureDraft {
  return {
    ...draft,
    entries: { ...draft.entries, [field]: sizeMm },
    tolerances: { ...draft.tolerances, [field]: toleranceMm },
    pickedCable: draft.pickedCable && { ...draft.pickedCable, source: 'own', isImplied: false },
  };
}

/**
 * Switches the fields to inches, feet and pounds, and changes no size: a typed dimension or mark
 * keeps its unit, and a typed weight, whose unit follows the length unit, is converted.
 */
export function applyImperialUnits(
  draft: MeasureDraft,
  readValue: (field: MeasureField) => number | null,
): MeasureDraft {
  const units = { ...draft.units };
  for (const field of DIMENSION_FIELDS) {
    if (!hasTypedEntry(draft, field)) units[field] = 'in';
  }
  const entries = { ...draft.entries };
  for (const field of WEIGHT_FIELDS) entries[field] = readValue(field) ?? '';
  return {
    ...draft,
    units,
    entries,
    markUnit: hasEntry(draft, 'outerMark') ? draft.markUnit : 'ft',
  };
}
