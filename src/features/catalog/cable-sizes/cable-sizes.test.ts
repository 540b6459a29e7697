import { listBrowseItems, listSearchItems } from '@/features/measure/sheets/picker-items';

import { listCableFamilies } from './cable-table';
import { findSimilarNames } from './similar-names';

const FAMILIES = listCableFamilies('US');
const CABLES = FAMILIES.flatMap(({ cables }) => cables);

describe('the cable table', () => {
  test('has 183 sizes with distinct names', () => {
    expect(new Set(CABLES.map(({ name }) => name)).size).toBe(183);
  });

  test.each([
    [
      'THHN/THWN-2 12 AWG',
      { cableDiameterMm: 3.3, cableDiameterToleranceMm: 0.099, cableWeightKgPerKm: null },
    ],
    [
      'NYM-J 3x1.5',
      { cableDiameterMm: 8.6, cableDiameterToleranceMm: 0.43, cableWeightKgPerKm: 130 },
    ],
    [
      '6242Y 2.5',
      {
        cableDiameterMm: null,
        cableWidthMm: 10.3,
        cableWidthToleranceMm: 1.03,
        cableThicknessMm: 6,
        cableThicknessToleranceMm: 0.6,
      },
    ],
  ])('has %s', (cableName, expectedCable) => {
    expect(CABLES.find(({ name }) => name === cableName)).toMatchObject(expectedCable);
  });

  test.each([
    ['US', 'THHN/THWN-2'],
    ['GB', '6242Y'],
    ['DE', 'NYM-J'],
    [null, 'NYM-J'],
  ])('in region %s starts with %s', (regionCode, expectedName) => {
    expect(listCableFamilies(regionCode)[0].name).toBe(expectedName);
  });
});

describe('the picker', () => {
  test.each([
    ['12 xhhw', ['XHHW-2 12 AWG']],
    ['nym 3×1,5', ['NYM-J 3x1.5']],
    ['romex 12/2', ['NM-B 12/2']],
    ['T&E 2.5mm²', ['6242Y 2.5']],
  ])('finds %s', (query, expectedNames) => {
    const items = listSearchItems({ ownCables: [], families: FAMILIES }, query);
    expect(items.flatMap(({ cable }) => cable?.name ?? [])).toEqual(expectedNames);
  });

  test('shortens a long list of the user’s cable types', () => {
    const items = listBrowseItems({ ownCables: CABLES, families: [] }, false);
    expect(items.map(({ type }) => type)).toEqual([
      'heading',
      ...Array(5).fill('cable'),
      'showAll',
    ]);
  });
});

test.each([
  ['THHN/THWN-2 12 AWG', ['THHN 12', '#12 thwn red'], ['THHN 10', 'XHHW 12', 'THHN 120']],
  ['THHN/THWN-2 2 AWG', ['THHN 2'], ['THHN/THWN-2 12 AWG', 'THHN 2/0']],
  ['NYM-J 3x1.5', ['NYM 3×1,5 mm²', 'NYM-J 3G1.5'], ['NYM-J 3x15', 'NYY-J 3x1.5']],
  ['NM-B 12/2', ['Romex 12-2'], ['Romex 12/3']],
  ['6242Y 1.0', ['T&E 1mm'], ['T&E 1.5', 'T&E 10']],
  ['Cat6 U/UTP', ['Cat 6 blue'], ['Cat6A']],
])('the names similar to %s are %j', (cableName, similarNames, otherNames) => {
  expect(findSimilarNames(FAMILIES, cableName, [...otherNames, ...similarNames])).toEqual(
    similarNames,
  );
});

test('a name that the user already has in another spelling has no similar names', () => {
  expect(findSimilarNames(FAMILIES, 'NYM-J 3x1.5', ['NYM-J 3×1,5', 'NYM 3x1.5'])).toEqual([]);
});
