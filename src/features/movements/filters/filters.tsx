import type { ReactNode } from 'react';

import type { PickerOption } from '@/components/overlays/PickerSheet';
import { listNames, NO_NAME_ID } from '@/features/catalog/names';
import { useDatabase } from '@/utils/database/DatabaseProvider';
import { MOVEMENT_TYPES, type MovementType } from '@/utils/database/schema/movements';
import { useTranslation } from '@/utils/i18n/use-translation';

import { listLoggedReels } from '../queries';
import { FilterControl, type FilterProps } from './FilterControl';

export function TypeFilter(props: FilterProps<MovementType>): ReactNode {
  const { t } = useTranslation();
  return (
    <FilterControl
      name={t('movements.filters.type')}
      icon="list-filter"
      allLabel={t('movements.filters.allTypes')}
      listOptions={() =>
        MOVEMENT_TYPES.map((type) => ({ value: type, label: t(`movements.types.${type}`) }))
      }
      {...props}
    />
  );
}

/** The selected value is a reel id. */
export function ReelFilter(props: FilterProps<string>): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();

  async function listOptions(): Promise<PickerOption<string>[]> {
    const loggedReels = await database.read(listLoggedReels);
    return loggedReels.map(({ id, name, number, details, isDeleted }) => ({
      value: id,
      label: name,
      description: [
        number && t('reels.number', { number }),
        ...details,
        isDeleted && t('movements.row.deletedReel'),
      ]
        .filter(Boolean)
        .join(' · '),
    }));
  }

  return (
    <FilterControl
      name={t('movements.filters.reel')}
      icon="disc-2"
      allLabel={t('movements.filters.allReels')}
      listOptions={listOptions}
      {...props}
    />
  );
}

/** The selected value is a job id, or `NO_NAME_ID` for the uses without a job. */
export function JobFilter(props: FilterProps<number>): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();

  async function listOptions(): Promise<PickerOption<number>[]> {
    const jobs = await database.read((session) => listNames(session, 'job'));
    return [
      { value: NO_NAME_ID, label: t('movements.filters.noJob') },
      ...jobs.map(({ id, name }) => ({ value: id, label: name })),
    ];
  }

  return (
    <FilterControl
      name={t('reels.fields.job')}
      icon="tag"
      allLabel={t('movements.filters.allJobs')}
      listOptions={listOptions}
      {...props}
    />
  );
}
