import { type ReactNode, useRef, useState } from 'react';

import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { Sheet } from './Sheet';
import { useSheet } from './use-sheet';

interface Choice {
  title: string;
  message: string;
  yesLabel: string;
  noLabel: string;
}

interface ChoiceSheetProps extends Choice {
  onAnswer: (answer: boolean | null) => void;
  onClosed: () => void;
}

function ChoiceSheet({
  title,
  message,
  yesLabel,
  noLabel,
  onAnswer,
  onClosed,
}: ChoiceSheetProps): ReactNode {
  const isAnsweredRef = useRef(false);
  const sheet = useSheet(() => {
    onClosed();
    if (!isAnsweredRef.current) onAnswer(null);
  });

  async function submitAnswer(answer: boolean): Promise<void> {
    isAnsweredRef.current = true;
    await sheet.close();
    onAnswer(answer);
  }

  return (
    <Sheet controller={sheet} title={title}>
      <Text>{message}</Text>
      <Button label={yesLabel} variant="primary" onPress={() => submitAnswer(true)} />
      <Button label={noLabel} onPress={() => submitAnswer(false)} />
    </Sheet>
  );
}

/**
 * Asks a question whose two answers both save. Unlike a confirmation, it has a third result:
 * `askChoice` resolves to null when the user closes the sheet.
 */
export function useChoiceSheet(): {
  askChoice: (choice: Choice) => Promise<boolean | null>;
  choiceSheet: ReactNode;
} {
  const [choiceSheet, setChoiceSheet] = useState<ReactNode>(null);
  return {
    choiceSheet,
    askChoice: (choice) =>
      new Promise((resolve) =>
        setChoiceSheet(
          <ChoiceSheet
            key={choice.title}
            {...choice}
            onAnswer={resolve}
            onClosed={() => setChoiceSheet(null)}
          />,
        ),
      ),
  };
}
