import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/controls/ListRow';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { useMatchingNames } from '@/features/catalog/use-matching-names';
import { useTranslation } from '@/utils/i18n/use-translation';
import { trimToNull } from '@/utils/text';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';

const MAX_LISTED_COUNT = 30;

interface LocationPickerSheetProps {
  title: string;
  /** Receives null for no location, and resolves to whether the sheet should close. */
  onSelect: (location: string | null) => Promise<boolean>;
  onClosed: () => void;
}

/** Picks a destination in one tap. Typing searches the locations or names a new one. */
export function LocationPickerSheet({
  title,
  onSelect,
  onClosed,
}: LocationPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const [text, setText] = useState('');
  const typedLocation = trimToNull(text);
  const locations = useMatchingNames('location', text).slice(0, MAX_LISTED_COUNT);

  async function selectLocation(location: string | null): Promise<void> {
    if (await onSelect(location)) await sheet.close();
  }

  return (
    <Sheet
      controller={sheet}
      title={title}
      hasUnsavedText={typedLocation !== null}
      onConfirm={typedLocation === null ? undefined : () => selectLocation(typedLocation)}
    >
      <TextField
        label={t('reels.fields.location')}
        placeholder={t('reels.move.placeholder')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_TEXT_LENGTHS.location}
      />
      {locations.map((location) => (
        <ListRow
          key={location}
          icon="map-pin"
          title={location}
          onPress={() => selectLocation(location)}
        />
      ))}
      {typedLocation === null && locations.length > 0 && (
        <ListRow
          icon="map-pin-off"
          title={t('stock.noLocation')}
          onPress={() => selectLocation(null)}
        />
      )}
    </Sheet>
  );
}
