import { DEFAULT_SETTINGS } from '@/features/settings/settings';

import { getCableSize } from './cable-choices';
import { createDraft } from './draft';
import {
  applyCable,
  applyImperialUnits,
  applyImpliedCable,
  applyTemplate,
  setDraftText,
  setDraftUnit,
} from './draft-changes';
import { restoreDraft } from './draft-schema';

const EMPTY_DRAFT = createDraft(DEFAULT_SETTINGS);
const TEMPLATE = {
  coreDiameterMm: 400,
  widthMm: 500,
  ...getCableSize({ cableDiameterMm: 20 }),
  flangeDiameterMm: null,
  fillCoefficient: 0.785,
};
const CABLE = {
  name: 'NYM-J 3x1.5',
  source: 'table',
  ...getCableSize({ cableDiameterMm: 8.6, cableDiameterToleranceMm: 0.43 }),
  cableWeightKgPerKm: 130,
};

describe('a template', () => {
  test('keeps an outer diameter that was typed before the core and the width', () => {
    const draft = applyTemplate(setDraftText(EMPTY_DRAFT, 'outerDiameter', '800'), TEMPLATE);
    expect(draft.entries.outerDiameter).toBe('800');
  });

  test.each(['outerDiameter', 'rimGap', 'turnCount'])(
    'removes the %s of the previous reel',
    (field) => {
      const draft = setDraftText(applyTemplate(EMPTY_DRAFT, TEMPLATE), field, '80');
      expect(applyTemplate(draft, TEMPLATE).entries).not.toHaveProperty(field);
    },
  );

  test('without a flange removes the flange of the previous template', () => {
    const draft = applyTemplate(EMPTY_DRAFT, { ...TEMPLATE, flangeDiameterMm: 1000 });
    expect(applyTemplate(draft, TEMPLATE).entries).not.toHaveProperty('flangeDiameter');
  });

  test('replaces a picked cable and its tolerance', () => {
    const { pickedCable, tolerances } = applyTemplate(applyCable(EMPTY_DRAFT, CABLE), TEMPLATE);
    expect({ pickedCable, tolerances }).toEqual({ pickedCable: null, tolerances: {} });
  });
});

describe('a picked cable', () => {
  const draft = applyCable(EMPTY_DRAFT, CABLE);

  test('is removed with its weight when the user types another size', () => {
    const { pickedCable, entries } = setDraftText(draft, 'cableDiameter', '20');
    expect([pickedCable, entries.cableWeight]).toEqual([null, undefined]);
  });

  test('without a weight removes the weight of the previous one', () => {
    expect(applyCable(draft, { ...CABLE, cableWeightKgPerKm: null }).entries).not.toHaveProperty(
      'cableWeight',
    );
  });

  test('stays when its size is converted to another unit', () => {
    expect(setDraftUnit(draft, 'cableDiameter', 'cm').pickedCable.name).toBe(CABLE.name);
  });
});

describe('the cable that a cable type implies', () => {
  test('replaces no typed size', () => {
    const draft = setDraftText(EMPTY_DRAFT, 'cableDiameter', '9');
    expect(applyImpliedCable(draft, CABLE)).toBe(draft);
  });

  test('is removed with the cable type', () => {
    const draft = applyImpliedCable(applyImpliedCable(EMPTY_DRAFT, CABLE), undefined);
    expect(draft).toEqual(EMPTY_DRAFT);
  });
});

test('a new unit for a typed outer diameter clears the top layer', () => {
  const draft = { ...setDraftText(EMPTY_DRAFT, 'outerDiameter', '80'), topLayerFraction: 0.5 };
  expect(setDraftUnit(draft, 'outerDiameter', 'cm').topLayerFraction).toBeNull();
});

test('switching to imperial units keeps the unit of a typed dimension', () => {
  const draft = applyImperialUnits(setDraftText(EMPTY_DRAFT, 'coreDiameter', '400'), () => null);
  expect(draft.units).toMatchObject({ coreDiameter: 'mm', width: 'in' });
});

test('a stored draft gets the defaults of the properties that it lacks', () => {
  const { tolerances, pickedCable, topLayerFraction, isCalibrating, ...storedDraft } = EMPTY_DRAFT;
  expect(restoreDraft(storedDraft)).toEqual(EMPTY_DRAFT);
});
