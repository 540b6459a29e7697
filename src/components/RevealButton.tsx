import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';
import { useFieldScope } from './keypad/FieldScope';

/** A button that reveals further fields. It hides the keypad, which would cover them. */
export function RevealButton({ onPress, ...buttonProps }: ButtonProps): ReactNode {
  const { finishEditing } = useFieldScope();

  function revealFields(): void {
    finishEditing();
    onPress();
  }

  return <Button {...buttonProps} onPress={revealFields} />;
}
