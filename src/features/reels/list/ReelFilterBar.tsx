import Funnel from 'lucide-react-native/icons/funnel-x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SearchField } from '@/components/fields/SearchField';
import { SPACING } from '@/components/theme';

import { REEL_SORTS, type ReelFilter } from './queries';

interface ReelFilterBarProps {
  filter: ReelFilter;
  /** Names the cable type and location that the list is limited to. */
  scopeLabel: string | null;
  onChange: (changes: Partial<ReelFilter>) => void;
}

export const ReelFilterBar = memo(function ReelFilterBar({
  filter,
  scopeLabel,
  onChange,
}: ReelFilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <SearchField value={filter.search} onChangeText={(search) => onChange({ search })} />
      <SegmentedControl
        label={t('reels.list.sort')}
        options={REEL_SORTS.map((value) => ({ value, label: t(`reels.list.sorts.${value}`) }))}
        value={filter.sort}
        onChange={(sort) => onChange({ sort })}
      />
      {scopeLabel !== null && (
        <Chip
          label={scopeLabel}
          spokenLabel={t('reels.list.clearScope', { scope: scopeLabel })}
          icon={Funnel}
          onPress={() => onChange({ cableTypeId: undefined, locationId: undefined })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ bar: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
