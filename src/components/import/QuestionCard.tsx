import type { ReactNode } from 'react';

import { Text } from '../display/Text';
import { Card } from '../layout/Card';

interface QuestionCardProps {
  question: string;
  hint?: string;
  /** The control that answers the question. */
  children: ReactNode;
}

export function QuestionCard({ question, hint, children }: QuestionCardProps): ReactNode {
  return (
    <Card>
      <Text variant="strong">{question}</Text>
      {hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}
