import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';

const TONES = {
  info: { icon: 'info', color: 'muted' },
  good: { icon: 'circle-check', color: 'good' },
  error: { icon: 'triangle-alert', color: 'danger' },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONES;
  message: string;
}

/** An inline message with an icon. An error is announced to screen readers. */
export function Notice({ tone = 'info', message }: NoticeProps): ReactNode {
  const { icon, color } = TONES[tone];
  const content = (
    <View style={styles.row}>
      <Icon icon={icon} color={color} size={20} />
      <Text variant={tone === 'info' ? 'caption' : 'captionStrong'} size={16} color={color}>
        {message}
      </Text>
    </View>
  );
  if (tone !== 'error') return content;
  return (
    <LiveRegion role="alert" message={message}>
      {content}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.sm } });
