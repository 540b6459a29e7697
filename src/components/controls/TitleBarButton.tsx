import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useLayout } from '../layout/LayoutProvider';
import { Button } from './Button';
import { IconButton } from './IconButton';

interface TitleBarButtonProps {
  label: string;
  spokenLabel?: string;
  icon: LucideIcon;
  isLocked?: boolean;
  onPress: () => unknown;
}

/** An action beside a screen's title. At large text sizes only its icon fits. */
export function TitleBarButton(props: TitleBarButtonProps): ReactNode {
  return useLayout().isLargeText ? (
    <IconButton {...props} label={props.spokenLabel ?? props.label} />
  ) : (
    <Button variant="plain" {...props} />
  );
}
