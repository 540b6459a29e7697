import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/display/Icon';
import { LiveRegion } from '@/components/display/LiveRegion';
import { Text } from '@/components/display/Text';
import { NumberField, type NumberFieldProps } from '@/components/fields/NumberField';
import type { NumberInput } from '@/components/fields/use-number-input';
import { Row } from '@/components/layout/Row';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import { roundLengthMm } from '@/utils/units';

import { getVerdict, type LengthRange } from './range';
import { VERDICT_STYLES } from './result/result-styles';
import { roundForDisplay } from './round-for-display';

function VerdictMessage({ neededMm, range }: { neededMm: number; range: LengthRange }): ReactNode {
  const { t } = useTranslation();
  const { formatLength, lengthUnit } = useLengthFormat();
  const verdict = getVerdict(neededMm, range);
  const { icon, color } = VERDICT_STYLES[verdict];
  const differenceMm = roundLengthMm(
    verdict === 'short' ? neededMm - range.highMm : Math.abs(range.lowMm - neededMm),
  );
  const title = t(`measure.verdicts.${verdict}`);
  const displayedMm = roundForDisplay(
    differenceMm,
    lengthUnit,
    verdict === 'enough' ? 'down' : 'up',
  );
  const options = { length: formatLength(displayedMm) };
  const isKnown = range.lowMm === range.highMm;
  const detail =
    isKnown && verdict !== 'tight'
      ? t(`measure.knownVerdicts.${verdict}`, options)
      : t(`measure.estimatedVerdicts.${verdict}`, options);

  return (
    <LiveRegion message={`${title}. ${detail}`}>
      <Row>
        <Icon icon={icon} color={color} size={26} />
        <Text variant="title" color={color}>
          {title}
        </Text>
        <Text variant="caption" size={16} style={styles.detail}>
          {detail}
        </Text>
      </Row>
    </LiveRegion>
  );
}

interface LengthNeededFieldProps extends Pick<
  NumberFieldProps,
  'isLarge' | 'autoFocus' | 'onFocus' | 'children'
> {
  needed: NumberInput;
  /** Null while there is no length to compare with. */
  range: LengthRange | null;
}

/** Answers Enough, Tight or Short for the length that the user needs. */
export function LengthNeededField({
  needed,
  range,
  children,
  ...fieldProps
}: LengthNeededFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <NumberField
      label={t('measure.lengthNeeded')}
      isSkippedByNext
      {...needed.fieldProps}
      {...fieldProps}
    >
      {range && needed.value !== null && <VerdictMessage neededMm={needed.value} range={range} />}
      {children}
    </NumberField>
  );
}

const styles = StyleSheet.create({ detail: { flexGrow: 1, flexBasis: 160 } });
