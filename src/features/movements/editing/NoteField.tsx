import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '@/components/fields/TextField';
import { useTranslation } from '@/utils/i18n/use-translation';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';

export function NoteField(
  props: Pick<TextFieldProps, 'value' | 'onChangeText' | 'autoFocus'>,
): ReactNode {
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
