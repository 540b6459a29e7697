import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/fields/TextField';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { createSearchKey } from '@/utils/text';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';

import { type KnownValueField, listKnownValues } from './known-values';

const MAX_SUGGESTION_COUNT = 4;

interface SuggestionFieldProps extends Omit<TextFieldProps, 'label' | 'suggestions'> {
  field: KnownValueField;
}

/** A cable type, location or job field that suggests the values entered earlier. */
export function SuggestionField({ field, ...fieldProps }: SuggestionFieldProps): ReactNode {
  const { t } = useTranslation();
  const { data: knownValues = [] } = useDatabaseQuery(['knownValues', field], (session) =>
    listKnownValues(session, field),
  );
  const searchKey = createSearchKey(fieldProps.value);
  const suggestions = knownValues
    .map(({ label }) => label)
    .filter((label) => label !== fieldProps.value && createSearchKey(label).includes(searchKey))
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
