import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '../layout/LayoutProvider';
import { type ColorName, useColors } from '../theme';

const MAX_ICON_SCALE = 1.4;

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The text beside it, or its control's label, carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 24,
}: IconProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useLayout();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size * Math.min(fontScale, MAX_ICON_SCALE)} />
    </View>
  );
});
