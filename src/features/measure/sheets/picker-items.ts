import { matchesSearch } from '@/utils/text';

import type { CableChoice, CableChoices, CableFamily } from '../cable-choices';

/** More of the user's cable types would push the table out of reach. */
const MAX_OWN_CABLE_COUNT = 5;

export type PickerItem =
  | { type: 'heading'; source: CableChoice['source'] }
  | { type: 'cable'; cable: CableChoice }
  | { type: 'family'; family: CableFamily }
  | { type: 'showAll' };

export function filterChoices(
  { ownCables, families }: CableChoices,
  isIncluded: (cable: CableChoice, aliases: readonly string[]) => boolean,
): CableChoices {
  return {
    ownCables: ownCables.filter((cable) => isIncluded(cable, [])),
    families: families
      .map((family) => ({
        ...family,
        cables: family.cables.filter((cable) => isIncluded(cable, family.aliases)),
      }))
      .filter(({ cables }) => cables.length > 0),
  };
}

function buildCableItems(cables: CableChoice[]): PickerItem[] {
  return cables.map((cable) => ({ type: 'cable', cable }));
}

function buildSection(source: CableChoice['source'], items: PickerItem[]): PickerItem[] {
  return items.length > 0 ? [{ type: 'heading', source }, ...items] : [];
}

/** Lists the user's cable types, then the table's families. */
export function listBrowseItems(
  { ownCables, families }: CableChoices,
  showsAllOwn: boolean,
): PickerItem[] {
  const ownItems = buildCableItems(
    showsAllOwn ? ownCables : ownCables.slice(0, MAX_OWN_CABLE_COUNT),
  );
  if (ownItems.length < ownCables.length) ownItems.push({ type: 'showAll' });
  return [
    ...buildSection('own', ownItems),
    ...buildSection(
      'table',
      families.flatMap((family) =>
        family.cables.length === 1 ? buildCableItems(family.cables) : { type: 'family', family },
      ),
    ),
  ];
}

export function listSearchItems(choices: CableChoices, query: string): PickerItem[] {
  const { ownCables, families } = filterChoices(choices, ({ name }, aliases) =>
    matchesSearch([name, ...aliases].join(' '), query),
  );
  return [
    ...buildSection('own', buildCableItems(ownCables)),
    ...buildSection('table', buildCableItems(families.flatMap(({ cables }) => cables))),
  ];
}
