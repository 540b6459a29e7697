import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Notice } from '@/components/display/Notice';
import { NumberField, type NumberFieldProps } from '@/components/fields/NumberField';
import { type NumberReading, useNumberReader } from '@/components/fields/use-number-input';
import { useControlFill } from '@/components/surface';
import { RADIUS } from '@/components/theme';
import { useTranslation } from '@/utils/i18n/use-translation';

import { isValidReelCount, MAX_NEW_REEL_COUNT } from '../new-reels';

/** Returns a function that parses and validates the text of How many. */
export function useReelCountReader(): (text: string) => NumberReading {
  const { t } = useTranslation();
  const readNumber = useNumberReader();
  const error = t('reelForm.count.invalid', { maximum: MAX_NEW_REEL_COUNT });
  return (text) => readNumber(text, (value) => (isValidReelCount(value) ? null : error), true);
}

interface ReelCountFieldProps extends Pick<
  NumberFieldProps,
  'ref' | 'value' | 'onChangeText' | 'onFocus'
> {
  hasReference: boolean;
}

export function ReelCountField({ hasReference, ...fieldProps }: ReelCountFieldProps): ReactNode {
  const { t } = useTranslation();
  const fill = useControlFill();
  const { value, error } = useReelCountReader()(fieldProps.value);
  const reelCount = value ?? 0;
  const stepper = (
    <View style={[styles.stepper, fill]}>
      <IconButton
        label={t('reelForm.count.decrease')}
        icon="minus"
        isDisabled={!isValidReelCount(reelCount - 1)}
        onPress={() => fieldProps.onChangeText(String(reelCount - 1))}
      />
      <IconButton
        label={t('reelForm.count.increase')}
        icon="plus"
        isDisabled={!isValidReelCount(reelCount + 1)}
        onPress={() => fieldProps.onChangeText(String(reelCount + 1))}
      />
    </View>
  );
  return (
    <NumberField
      label={t('reelForm.count.label')}
      error={error}
      accessory={stepper}
      isSkippedByNext
      {...fieldProps}
    >
      {reelCount > 1 && (
        <Notice
          message={t(hasReference ? 'reelForm.count.referenceHint' : 'reelForm.count.hint')}
        />
      )}
    </NumberField>
  );
}

const styles = StyleSheet.create({ stepper: { flexDirection: 'row', borderRadius: RADIUS } });
