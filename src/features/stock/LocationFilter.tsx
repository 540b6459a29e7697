import type { ReactNode } from 'react';

import { Chip } from '@/components/controls/Chip';
import { Row } from '@/components/layout/Row';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { Stock } from './stock-totals';
import { useLocationLabel, useLocationOption } from './use-location-options';

interface LocationFilterProps extends Pick<Stock, 'locations' | 'location'> {
  onChange: (locationId: number | null) => void;
  /** More chips in the same row. */
  children?: ReactNode;
}

/** Names the location that is shown and changes it. It renders nothing until a location exists. */
export function LocationFilter({
  locations,
  location,
  onChange,
  children,
}: LocationFilterProps): ReactNode {
  const { t } = useTranslation();
  const showSheet = useShowSheet();
  const formatLocation = useLocationLabel();
  const buildOption = useLocationOption();
  if (!location && locations.every(({ name }) => name === null)) return null;

  const name = t('reels.fields.location');
  const value = formatLocation(location);

  function openPicker(): void {
    showSheet((onClosed) => (
      <PickerSheet
        title={name}
        options={[{ value: null, label: t('stock.allLocations') }, ...locations.map(buildOption)]}
        value={location?.id ?? null}
        onSelect={onChange}
        onClosed={onClosed}
      />
    ));
  }

  return (
    <Row>
      <Chip
        label={value}
        spokenLabel={t('movements.filters.value', { name, value })}
        icon="map-pin"
        isActive={location !== null}
        opensPicker
        onPress={openPicker}
      />
      {children}
    </Row>
  );
}
