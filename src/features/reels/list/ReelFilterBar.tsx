import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { SearchField } from '@/components/fields/SearchField';
import { Row } from '@/components/layout/Row';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { SPACING } from '@/components/theme';
import { type Name, NO_NAME_ID } from '@/features/catalog/names';
import { useTranslation } from '@/utils/i18n/use-translation';
import { createSortKey } from '@/utils/text';

import type { ListOptions } from './list-options';
import { REEL_SORTS, type ReelFilter } from './queries';
import { RepeatPullRow } from './RepeatPullRow';
import type { ReelFilterState } from './use-reel-filter';

type ChipProps<Key extends keyof ReelFilter> = Pick<ReelFilter, Key> &
  Pick<ReelFilterState, 'changeFilter'> & { hasChevron: boolean };

const LocationChip = memo(function LocationChip({
  locations,
  locationId,
  changeFilter,
  hasChevron,
}: ChipProps<'locationId'> & { locations: Name[] }): ReactNode {
  const { t } = useTranslation();
  const showSheet = useShowSheet();
  const title = t('reels.fields.location');
  const allLabel = t('stock.allLocations');
  const noLocation = { id: NO_NAME_ID, name: t('stock.noLocation') };
  const selectedName = [...locations, noLocation].find(({ id }) => id === locationId)?.name;

  function openPicker(): void {
    const sortedLocations = [...locations].sort((first, second) =>
      createSortKey(first.name) < createSortKey(second.name) ? -1 : 1,
    );
    const options = [...sortedLocations, noLocation].map(({ id, name }) => ({
      value: id,
      label: name,
    }));
    showSheet((onClosed) => (
      <PickerSheet
        title={title}
        options={[{ value: null, label: allLabel }, ...options]}
        value={locationId ?? null}
        onSelect={(id) => changeFilter({ locationId: id ?? undefined })}
        onClosed={onClosed}
      />
    ));
  }

  return (
    <Chip
      label={selectedName ?? title}
      spokenLabel={t('movements.filters.value', { name: title, value: selectedName ?? allLabel })}
      icon="map-pin"
      isActive={locationId !== undefined}
      opensPicker={hasChevron}
      onPress={openPicker}
    />
  );
});

const SortChip = memo(function SortChip({
  sort,
  changeFilter,
  hasChevron,
}: ChipProps<'sort'>): ReactNode {
  const { t } = useTranslation();
  const showSheet = useShowSheet();
  const title = t('reels.list.sort');
  const label = t(`reels.list.sorts.${sort}`);

  function openPicker(): void {
    showSheet((onClosed) => (
      <PickerSheet
        title={title}
        options={REEL_SORTS.map((value) => ({ value, label: t(`reels.list.sorts.${value}`) }))}
        value={sort}
        onSelect={(value) => changeFilter({ sort: value })}
        onClosed={onClosed}
      />
    ));
  }

  return (
    <Chip
      label={label}
      spokenLabel={t('movements.filters.value', { name: title, value: label })}
      icon="arrow-up-down"
      opensPicker={hasChevron}
      onPress={openPicker}
    />
  );
});

export function ReelFilterBar({
  options,
  filter,
  changeFilter,
}: ReelFilterState & { options: ListOptions }): ReactNode {
  const { t } = useTranslation();
  const { locations, hasArchivedReels, todaysPullReels } = options;
  const { isArchived } = filter;
  const hasArchiveChip = hasArchivedReels || isArchived;
  // Three chips fit on one line of a phone only without chevrons.
  const chipProps = { changeFilter, hasChevron: !hasArchiveChip };
  return (
    <View style={styles.bar}>
      <SearchField
        value={filter.search}
        placeholder={t('reels.list.searchPlaceholder')}
        onChangeText={(search) => changeFilter({ search })}
      />
      <Row>
        {locations.length > 0 && (
          <LocationChip locations={locations} locationId={filter.locationId} {...chipProps} />
        )}
        <SortChip sort={filter.sort} {...chipProps} />
        {hasArchiveChip && (
          <Chip
            label={t('reels.list.archived')}
            spokenLabel={isArchived ? t('reels.list.clearArchived') : undefined}
            isActive={isArchived}
            onPress={() => changeFilter({ isArchived: !isArchived })}
          />
        )}
      </Row>
      {!isArchived && todaysPullReels.length > 1 && <RepeatPullRow reels={todaysPullReels} />}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
