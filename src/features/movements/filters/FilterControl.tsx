import type { ReactNode } from 'react';

import { Chip } from '@/components/controls/Chip';
import { ListRow } from '@/components/controls/ListRow';
import type { IconName } from '@/components/display/Icon';
import { useLayout } from '@/components/layout/LayoutProvider';
import { type PickerOption, PickerSheet } from '@/components/overlays/PickerSheet';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { useToast } from '@/components/overlays/Toast';
import { useTranslation } from '@/utils/i18n/use-translation';

export interface FilterProps<Value> {
  /** Null while the filter is not applied. */
  selection: PickerOption<Value> | null;
  onChange: (selection: PickerOption<Value> | null) => void;
}

interface FilterControlProps<Value> extends FilterProps<Value> {
  name: string;
  icon: IconName;
  /** The label of the option that clears the filter. */
  allLabel: string;
  /** Called when the picker opens, so that a long list does not delay the screen. */
  listOptions: () => PickerOption<Value>[] | Promise<PickerOption<Value>[]>;
}

/** A filter and its picker: a chip above a list, or a row when the screen has two panes. */
export function FilterControl<Value>({
  name,
  icon,
  allLabel,
  listOptions,
  selection,
  onChange,
}: FilterControlProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const showToast = useToast();
  const showSheet = useShowSheet();
  const valueLabel = selection?.label ?? allLabel;

  async function openPicker(): Promise<void> {
    try {
      const options = await listOptions();
      showSheet((onClosed) => (
        <PickerSheet
          title={name}
          options={[{ value: null, label: allLabel }, ...options]}
          value={selection?.value ?? null}
          onSelect={(value) => onChange(options.find((option) => option.value === value) ?? null)}
          onClosed={onClosed}
        />
      ));
    } catch (error) {
      console.warn('Reading filter options failed', error);
      showToast({ message: t('common.loadFailed'), isError: true });
    }
  }

  return isWide ? (
    <ListRow
      title={name}
      subtitle={valueLabel}
      icon={icon}
      isChecked={selection !== null}
      onPress={openPicker}
    />
  ) : (
    <Chip
      label={selection?.label ?? name}
      spokenLabel={t('movements.filters.value', { name, value: valueLabel })}
      isActive={selection !== null}
      opensPicker
      onPress={openPicker}
    />
  );
}
