import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/TextField';

import { MAX_TEXT_LENGTHS } from '../reel-details';

export function NoteField(props: Pick<TextFieldProps, 'value' | 'onChangeText'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('reels.fields.note')}
      maxLength={MAX_TEXT_LENGTHS.note}
      autoCorrect
      {...props}
    />
  );
}
