import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../display/Icon';
import { SegmentBar } from '../display/SegmentBar';
import { ListRow } from './ListRow';

export interface NoticeRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** The progress of a task, from 0 to 1. */
  fraction?: number;
  isDanger?: boolean;
  onPress: () => unknown;
}

/** Something that waits for the user, and a link to it. */
export function NoticeRow({ fraction, ...rowProps }: NoticeRowProps): ReactNode {
  const bar = fraction !== undefined && (
    <SegmentBar segments={[{ size: fraction }]} total={1} style={styles.bar} />
  );
  return <ListRow {...rowProps} trailing={bar} />;
}

const styles = StyleSheet.create({ bar: { width: '22%' } });
