import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '@/components/fields/TextField';
import { useTranslation } from '@/utils/i18n/use-translation';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';

import type { NameKind } from './names';
import { useMatchingNames } from './use-matching-names';

const MAX_SUGGESTION_COUNT = 4;

interface SuggestionFieldProps extends Omit<TextFieldProps, 'label' | 'suggestions'> {
  field: NameKind;
}

/** A cable type, location or job field that suggests the values entered earlier. */
export function SuggestionField({ field, ...fieldProps }: SuggestionFieldProps): ReactNode {
  const { t } = useTranslation();
  const suggestions = useMatchingNames(field, fieldProps.value)
    .filter((name) => name !== fieldProps.value)
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <TextField
      label={t(`reels.fields.${field}`)}
      maxLength={MAX_TEXT_LENGTHS[field]}
      suggestions={suggestions}
      {...fieldProps}
    />
  );
}
