import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LiveRegion } from '@/components/display/LiveRegion';
import { SegmentBar } from '@/components/display/SegmentBar';
import { Text } from '@/components/display/Text';
import { Row } from '@/components/layout/Row';
import { useLengthFormat } from '@/utils/i18n/length-format';

export function DifferenceText({ differenceMm }: { differenceMm: number }): ReactNode {
  const { formatDelta } = useLengthFormat();
  return (
    <Text variant="number" size={22} color={differenceMm < 0 ? 'danger' : 'good'}>
      {formatDelta(differenceMm)}
    </Text>
  );
}

interface CountTallyProps {
  value: number;
  total: number;
  /** Follows `value`, as in "of 7 counted". */
  totalText: string;
  differenceMm: number;
}

/** A number of reels out of `total`, with its bar and the difference in length. */
export function CountTally({ value, total, totalText, differenceMm }: CountTallyProps): ReactNode {
  return (
    <>
      <Row isSpread>
        <LiveRegion message={`${value} ${totalText}`} style={styles.figure}>
          <Text variant="number" size={40}>
            {value}
            <Text isNested variant="strong" color="muted">{` ${totalText}`}</Text>
          </Text>
        </LiveRegion>
        {differenceMm !== 0 && <DifferenceText differenceMm={differenceMm} />}
      </Row>
      <SegmentBar segments={[{ size: value }]} total={total} />
    </>
  );
}

const styles = StyleSheet.create({ figure: { flexShrink: 1 } });
