import type { ReactNode } from 'react';

import type { IconName } from '../display/Icon';
import { useLayout } from '../layout/LayoutProvider';
import { Button } from './Button';
import { IconButton } from './IconButton';

interface TitleBarButtonProps {
  label: string;
  spokenLabel?: string;
  icon: IconName;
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
