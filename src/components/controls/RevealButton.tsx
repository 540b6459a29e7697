import type { ReactNode } from 'react';

import { useFieldScope } from '../fields/keypad/FieldScope';
import { Button, type ButtonProps } from './Button';

/** A button that reveals further fields. It hides the keypad, which would cover them. */
export function RevealButton({ onPress, ...buttonProps }: ButtonProps): ReactNode {
  const { finishEditing } = useFieldScope();

  function revealFields(): void {
    finishEditing();
    onPress();
  }

  return <Button {...buttonProps} onPress={revealFields} />;
}
