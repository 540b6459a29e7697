import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/display/Text';
import { NumberField } from '@/components/fields/NumberField';
import { useNumberReader } from '@/components/fields/use-number-input';
import { DEFAULT_FILL_COEFFICIENT } from '@/features/measure/formulas';
import { useFillCoefficientValidator } from '@/features/measure/use-field-validators';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { useSettings, useUpdateSettings } from './SettingsProvider';

interface Draft {
  text: string;
  /** The coefficient that stands while `text` is invalid. */
  fallbackValue: number;
  /** The last key press deleted a character, so `text` may be only a step to another value. */
  isShortened: boolean;
}

/**
 * Saves while the user types. Invalid text restores the last complete value, so `1.2` does not
 * leave 1, and `7` after `0.7` leaves 0.7.
 */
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
  const fallbackValue = draft?.fallbackValue ?? defaultFillCoefficient;
  const { value, error, choices } = readNumber(text, validateCoefficient, false);
  const standardValue = formatInput(DEFAULT_FILL_COEFFICIENT);

  function changeText(nextText: string): void {
    // A typed value is complete once the user replaces or deletes it, instead of extending it.
    const isComplete = !draft?.isShortened && !nextText.startsWith(text);
    const nextFallbackValue = isComplete ? (value ?? fallbackValue) : fallbackValue;
    setDraft({
      text: nextText,
      fallbackValue: nextFallbackValue,
      isShortened: nextText === text.slice(0, -1),
    });
    const nextValue = readNumber(nextText, validateCoefficient, false).value;
    void updateSettings({ defaultFillCoefficient: nextValue ?? nextFallbackValue });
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
        onFocus={() => setDraft(draft && { ...draft, fallbackValue: value ?? fallbackValue })}
        error={error}
        choices={choices}
      />
      <Text variant="caption" color="muted">
        {t('settings.fillCoefficient.hint', { value: standardValue })}
      </Text>
      {text !== standardValue && (
        <Button
          label={t('settings.fillCoefficient.reset', { value: standardValue })}
          icon="rotate-ccw"
          onPress={resetCoefficient}
        />
      )}
    </>
  );
}
