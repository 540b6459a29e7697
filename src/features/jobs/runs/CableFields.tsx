import { type ReactNode, useState } from 'react';

import { Chip } from '@/components/controls/Chip';
import { Notice } from '@/components/display/Notice';
import { Row } from '@/components/layout/Row';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { SuggestionField } from '@/features/catalog/SuggestionField';
import type { JacketColor } from '@/utils/database/schema/reels';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';
import { createGroupKey } from '@/utils/text';

import { listCableChoices } from './cable-choices';

export interface RunCable {
  cableType: string;
  color: JacketColor | null;
}

interface CableFieldsProps extends RunCable {
  error: string | null;
  onChange: (cable: RunCable) => void;
}

/** A run's cable type and, where that type comes in several colors, its color. */
export function CableFields({ cableType, color, error, onChange }: CableFieldsProps): ReactNode {
  const { t } = useTranslation();
  const showSheet = useShowSheet();
  const [isNewType, setIsNewType] = useState(false);
  const query = useDatabaseQuery(['cableChoices'], listCableChoices);
  const choices = query.data ?? [];
  const choice = choices.find(({ key }) => key === createGroupKey(cableType));
  const colors = [...new Set([null, ...(choice?.colors ?? []), color])];

  function formatColor(value: JacketColor | null): string {
    return t(value === null ? 'jobs.run.anyColor' : `reels.colors.${value}`);
  }

  function selectCableType(name: string | null): void {
    setIsNewType(name === null);
    if (name !== cableType) onChange({ cableType: name ?? '', color: null });
  }

  function openTypePicker(): void {
    const options = choices.map(({ name, reelCount }) => ({
      value: name,
      label: name,
      description: t('stock.reelCount', { count: reelCount }),
    }));
    showSheet((onClosed) => (
      <PickerSheet<string | null>
        title={t('reels.fields.cableType')}
        options={[...options, { value: null, label: t('jobs.run.newCableType'), icon: 'plus' }]}
        value={cableType}
        onSelect={selectCableType}
        onClosed={onClosed}
      />
    ));
  }

  function openColorPicker(): void {
    showSheet((onClosed) => (
      <PickerSheet
        title={t('jobs.run.color')}
        options={colors.map((value) => ({ value, label: formatColor(value) }))}
        value={color}
        onSelect={(value) => onChange({ cableType, color: value })}
        onClosed={onClosed}
      />
    ));
  }

  if (isNewType || (!query.isPending && choices.length === 0)) {
    return (
      <SuggestionField
        field="cableType"
        value={cableType}
        onChangeText={(text) => onChange({ cableType: text, color: null })}
        error={error}
      />
    );
  }
  const typeLabel = cableType || t('jobs.run.chooseCableType');
  return (
    <>
      <Row>
        <Chip
          label={typeLabel}
          spokenLabel={t('movements.filters.value', {
            name: t('reels.fields.cableType'),
            value: typeLabel,
          })}
          icon="cable"
          opensPicker
          onPress={openTypePicker}
        />
        {colors.length > 1 && (
          <Chip
            label={formatColor(color)}
            spokenLabel={t('movements.filters.value', {
              name: t('jobs.run.color'),
              value: formatColor(color),
            })}
            icon="palette"
            opensPicker
            onPress={openColorPicker}
          />
        )}
      </Row>
      {error !== null && <Notice tone="error" message={error} />}
    </>
  );
}
