import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/controls/Button';
import { LengthText } from '@/components/display/LengthText';
import { LiveRegion } from '@/components/display/LiveRegion';
import { Row } from '@/components/layout/Row';
import { SPACING } from '@/components/theme';
import { isEstimate, type LengthWithMargins } from '@/features/measure/range';
import { RangeBar } from '@/features/measure/result/RangeBar';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

/** With the range bar under it, the length is as tall as the button. */
const LENGTH_FONT_SIZES = { estimate: 31, known: 40 };

interface SaveFooterProps extends Pick<ButtonProps, 'isBusy' | 'onPress'> {
  length: LengthWithMargins | null;
}

/** Save, beside the reel's length and its likely range. */
export function SaveFooter({ length, ...buttonProps }: SaveFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatSpokenLength } = useLengthFormat();
  const hasRange = length !== null && length.lengthMm > 0 && isEstimate(length);
  return (
    <Row style={styles.footer}>
      {length && (
        <View style={hasRange && styles.estimate}>
          <LiveRegion message={formatSpokenLength(length.lengthMm)}>
            <LengthText
              lengthMm={length.lengthMm}
              size={LENGTH_FONT_SIZES[hasRange ? 'estimate' : 'known']}
              maxScale={1}
            />
          </LiveRegion>
          {hasRange && <RangeBar estimate={length} />}
        </View>
      )}
      <Button
        label={t('common.save')}
        variant="primary"
        style={styles.saveButton}
        {...buttonProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { columnGap: SPACING.lg, rowGap: 0 },
  estimate: { flexGrow: 1, minWidth: 120 },
  saveButton: { flexGrow: 1, maxWidth: '100%' },
});
