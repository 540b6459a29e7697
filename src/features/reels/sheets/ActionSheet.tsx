import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/controls/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';

interface ActionSheetProps {
  title: string;
  actions: ButtonProps[];
  onClosed: () => void;
}

/** A menu. The chosen action runs after the sheet has closed. */
export function ActionSheet({ title, actions, onClosed }: ActionSheetProps): ReactNode {
  const sheet = useSheet(onClosed);
  return (
    <Sheet controller={sheet} title={title}>
      {actions.map((action) => (
        <Button key={action.label} {...action} onPress={() => sheet.close().then(action.onPress)} />
      ))}
    </Sheet>
  );
}
