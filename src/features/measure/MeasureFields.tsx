import { Fragment, type ReactNode, useEffect, useEffectEvent, useMemo } from 'react';

import { Notice } from '@/components/display/Notice';
import { useFieldScope } from '@/components/fields/keypad/FieldScope';
import { useLayout } from '@/components/layout/LayoutProvider';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import { MAX_LENGTH_MM } from '@/utils/units';

import { CableControls } from './CableControls';
import { getFieldUnit } from './draft';
import { hasEntry } from './draft-changes';
import { isCableField, isDimensionField, type MeasureField } from './fields';
import { MarkSpanChoice } from './MarkSpanChoice';
import { MeasureFieldRow } from './MeasureFieldRow';
import { MeasureSheets } from './sheets/MeasureSheets';
import type { MeasureForm } from './use-measure-form';

interface MeasureFieldsProps {
  form: MeasureForm;
  /** Defaults to all fields of the form's method. */
  fields?: MeasureField[];
  /** Defaults to those that the form's method requires. */
  requiredFields?: MeasureField[];
  autoFocusField?: MeasureField;
  /** False where the method cannot change, so that no error offers to count turns. */
  canChangeMethod?: boolean;
  /** Shown under the last field, and kept in view with it. */
  children?: ReactNode;
}

/** Returns the message of an error that involves several fields. */
function useSharedError({ conflict, isTooLong, draft, readField }: MeasureForm): string | null {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  if (isTooLong) return t('measure.errors.tooLong', { maximum: formatLength(MAX_LENGTH_MM) });
  if (!conflict) return null;
  const formatEntry = (field: 'width' | 'coreDiameter'): string =>
    `${readField(field).text}\u00a0${draft.units[field]}`;
  return t(`measure.errors.${conflict.code}`, {
    width: formatEntry('width'),
    core: formatEntry('coreDiameter'),
  });
}

/** The fields of a form and the sheets that they open. Render it once for each form. */
export function MeasureFields({
  form,
  fields = form.fields,
  requiredFields = form.requiredFields,
  autoFocusField,
  canChangeMethod = true,
  children,
}: MeasureFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { lengthUnit } = useLengthFormat();
  const { isLargeText } = useLayout();
  const { finishEditing } = useFieldScope();
  const sharedError = useSharedError(form);
  const { draft, actions, conflict, activeField, focusRequest } = form;

  const onFocusRequest = useEffectEvent((candidates: readonly MeasureField[]) => {
    const emptyField = fields.find(
      (field) =>
        candidates.includes(field) && requiredFields.includes(field) && !hasEntry(draft, field),
    );
    if (emptyField) actions.focusField(emptyField);
    else finishEditing();
  });
  useEffect(() => {
    if (focusRequest) onFocusRequest(focusRequest.fields);
  }, [focusRequest]);

  // An error that involves several fields appears under the one being edited, which is in view.
  const involvedFields = conflict
    ? conflict.fields.filter((field) => fields.includes(field))
    : fields;
  const sharedErrorField =
    involvedFields.find((field) => field === activeField) ?? involvedFields[0] ?? fields[0];
  const lastCableField = fields.findLast((field) => isCableField(field) || field === 'cableWeight');
  const usesSize = lastCableField !== 'cableWeight';
  // The same element keeps its field from rendering again for a key press in another.
  const cableControls = useMemo(
    () => <CableControls isFlat={draft.isFlat} usesSize={usesSize} actions={actions} />,
    [actions, draft.isFlat, usesSize],
  );

  const lastFieldContent = (children !== undefined || form.markSpans.length > 1) && (
    <>
      <MarkSpanChoice
        spans={form.markSpans}
        value={draft.markDirection}
        onChange={(markDirection) =>
          actions.updateDraft((current) => ({ ...current, markDirection }))
        }
      />
      {children}
    </>
  );

  function renderField(field: MeasureField): ReactNode {
    const { text, error: ownError, choices } = form.readField(field);
    const hasSharedError = field === sharedErrorField;
    const error = ownError ?? (hasSharedError ? sharedError : null);
    const fieldControls = field === lastCableField && cableControls;
    // A small phone has room to keep either the error or the controls in view with the field.
    const controlsInView = !error && fieldControls;
    // With large text, the unit selector wraps under the field and can be out of view.
    const hasSuffix = isLargeText || !isDimensionField(field);
    return (
      <Fragment key={field}>
        <MeasureFieldRow
          field={field}
          text={text}
          unit={isDimensionField(field) ? draft.units[field] : undefined}
          markUnit={draft.markUnit}
          suffix={hasSuffix ? getFieldUnit(draft, field, lengthUnit).symbol : undefined}
          error={error}
          isSubmitted={form.isSubmitted}
          isRequired={requiredFields.includes(field)}
          isLastFocused={field === activeField}
          choices={choices}
          offersTurns={canChangeMethod && hasSharedError && conflict?.code === 'lastLayer'}
          autoFocus={field === autoFocusField}
          actions={actions}
        >
          {field === fields.at(-1) && lastFieldContent ? (
            <>
              {controlsInView}
              {lastFieldContent}
            </>
          ) : (
            controlsInView
          )}
        </MeasureFieldRow>
        {!controlsInView && fieldControls}
        {fieldControls && draft.pickedCable && (
          <Notice
            message={t(`measure.pickedCable.${draft.pickedCable.source}`, {
              name: draft.pickedCable.name,
            })}
          />
        )}
      </Fragment>
    );
  }

  return (
    <>
      {fields.map(renderField)}
      <MeasureSheets form={form} />
    </>
  );
}
