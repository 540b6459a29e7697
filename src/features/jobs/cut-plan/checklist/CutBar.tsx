import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, createThemedStyles } from '@/components/theme';

import { type Cut, sumLengthsMm } from '../cut-plan';
import type { ReelStatus } from '../plan-status';

/** More cuts than this are too narrow to tell apart, and are drawn as one segment. */
const MAX_SEGMENT_COUNT = 40;

/** The reel's cable to scale: the done cuts, the pending cuts, then the remnant. */
export function CutBar({ status: { cuts, remnantMm } }: { status: ReelStatus }): ReactNode {
  const styles = useStyles();

  function renderSegments(state: 'done' | 'pending' | 'short', stateCuts: Cut[]): ReactNode {
    const isMerged = cuts.length > MAX_SEGMENT_COUNT && stateCuts.length > 0;
    const lengthsMm = isMerged ? [sumLengthsMm(stateCuts)] : stateCuts.map((cut) => cut.lengthMm);
    return lengthsMm.map((lengthMm, index) => (
      <View key={index} style={[styles.segment, styles[state], { flexGrow: lengthMm }]} />
    ));
  }

  const doneCuts = cuts.filter((cut) => cut.isDone);
  const pendingCuts = cuts.filter((cut) => !cut.isDone);
  return (
    <View aria-hidden style={styles.bar}>
      {renderSegments('done', doneCuts)}
      {renderSegments(remnantMm < 0 ? 'short' : 'pending', pendingCuts)}
      {remnantMm > 0 && <View style={[styles.segment, styles.remnant, { flexGrow: remnantMm }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 26 },
  segment: { flexBasis: 0, minWidth: 3, height: '100%', borderRadius: 4 },
  done: { height: 10, backgroundColor: colors.good },
  pending: { backgroundColor: colors.cable },
  short: { borderWidth: BORDER_WIDTH, borderStyle: 'dashed', borderColor: colors.danger },
  remnant: { borderWidth: BORDER_WIDTH, borderColor: colors.edge, backgroundColor: colors.sunken },
}));
