import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLengthFormat } from '@/utils/i18n/length-format';
import { MAX_LENGTH_MM } from '@/utils/units';

import { getFieldUnit } from './draft';
import { isDimensionField, type MeasureField } from './fields';
import { MarkSpanChoice } from './MarkSpanChoice';
import { MeasureFieldRow } from './MeasureFieldRow';
import type { MeasureForm } from './use-measure-form';

interface MeasureFieldsProps {
  form: MeasureForm;
  /** Defaults to all fields of the form's method. */
  fields?: MeasureField[];
  autoFocusField?: MeasureField;
  /** False where the method cannot change, so that no error offers to count turns. */
  canChangeMethod?: boolean;
  /** Shown under the last field, and kept in view with it. */
  children?: ReactNode;
}

export function MeasureFields({
  form,
  fields = form.fields,
  autoFocusField,
  canChangeMethod = true,
  children,
}: MeasureFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { lengthUnit, formatLength } = useLengthFormat();
  const { draft, actions, conflict, activeField } = form;

  // An error that involves several fields appears under the one being edited, which is in view.
  const involvedFields = conflict
    ? conflict.fields.filter((field) => fields.includes(field))
    : fields;
  const sharedErrorField =
    involvedFields.find((field) => field === activeField) ?? involvedFields[0] ?? fields[0];

  function getSharedError(): string | null {
    if (conflict) return t(`measure.errors.${conflict.code}`);
    return form.isTooLong
      ? t('measure.errors.tooLong', { maximum: formatLength(MAX_LENGTH_MM) })
      : null;
  }

  const markSpanChoice = (
    <MarkSpanChoice
      spans={form.markSpans}
      value={draft.markDirection}
      onChange={(markDirection) => actions.updateDraft({ markDirection })}
    />
  );

  return fields.map((field) => {
    const { text, error, choices } = form.readField(field);
    const hasSharedError = field === sharedErrorField;
    return (
      <MeasureFieldRow
        key={field}
        field={field}
        text={text}
        unit={isDimensionField(field) ? draft.units[field] : undefined}
        markUnit={draft.markUnit}
        suffix={isDimensionField(field) ? undefined : getFieldUnit(draft, field, lengthUnit).symbol}
        error={error ?? (hasSharedError ? getSharedError() : null)}
        isSubmitted={form.isSubmitted}
        choices={choices}
        offersTurns={canChangeMethod && hasSharedError && conflict?.code === 'lastLayer'}
        autoFocus={field === autoFocusField}
        actions={actions}
      >
        {field === fields.at(-1) ? (children ?? markSpanChoice) : null}
      </MeasureFieldRow>
    );
  });
}
