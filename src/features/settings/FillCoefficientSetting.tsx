import { useIsFocused } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/display/Text';
import { NumberField } from '@/components/fields/NumberField';
import { useNumberReader } from '@/components/fields/use-number-input';
import { DEFAULT_FILL_COEFFICIENT } from '@/features/measure/formulas';
import { useFillCoefficientValidator } from '@/features/measure/use-field-validators';
import { useLocale } from '@/utils/i18n/LocaleProvider';

import { useSettings, useUpdateSettings } from './SettingsProvider';

interface Draft {
  text: string;
  /** The stored coefficient before the first key press. */
  initialValue: number;
}

/** Saves while the user types. Invalid text restores the initial value: `1.2` does not leave `1`. */
export function FillCoefficientSetting(): ReactNode {
  const { t } = useTranslation();
  const { formatInput } = useLocale();
  const { defaultFillCoefficient } = useSettings();
  const updateSettings = useUpdateSettings();
  const readNumber = useNumberReader();
  const validateCoefficient = useFillCoefficientValidator();
  const isFocused = useIsFocused();
  const [draft, setDraft] = useState<Draft | null>(null);
  // A restore on the Backup screen can replace the stored value.
  if (draft && !isFocused) setDraft(null);

  const text = draft?.text ?? formatInput(defaultFillCoefficient);
  const initialValue = draft?.initialValue ?? defaultFillCoefficient;
  const { error, choices } = readNumber(text, validateCoefficient, false);
  const standardValue = formatInput(DEFAULT_FILL_COEFFICIENT);

  function changeText(nextText: string): void {
    setDraft({ text: nextText, initialValue });
    const { value } = readNumber(nextText, validateCoefficient, false);
    void updateSettings({ defaultFillCoefficient: value ?? initialValue });
  }

  function resetCoefficient(): void {
    setDraft(null);
    void updateSettings({ defaultFillCoefficient: DEFAULT_FILL_COEFFICIENT });
  }

  return (
    <>
      <NumberField
        label={t('settings.fillCoefficient.label')}
        value={text}
        onChangeText={changeText}
        error={error}
        choices={choices}
      />
      <Text variant="caption" color="muted">
        {t('settings.fillCoefficient.hint', { value: standardValue })}
      </Text>
      {text !== standardValue && (
        <Button
          label={t('settings.fillCoefficient.reset', { value: standardValue })}
          icon={RotateCcw}
          onPress={resetCoefficient}
        />
      )}
    </>
  );
}
