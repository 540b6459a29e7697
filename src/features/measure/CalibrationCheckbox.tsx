import type { ReactNode } from 'react';

import { ListRow } from '@/components/controls/ListRow';

import type { MeasureField } from './fields';
import type { MeasureForm } from './use-measure-form';

interface CalibrationCheckboxProps {
  form: MeasureForm;
  title: string;
  subtitle: string;
  /** The fields that checking it reveals. Defaults to all. */
  revealedFields?: MeasureField[];
}

/** The only control that starts or stops a calibration. */
export function CalibrationCheckbox({
  form,
  revealedFields,
  ...texts
}: CalibrationCheckboxProps): ReactNode {
  const { actions, isCalibrating } = form;

  function toggleCalibration(): void {
    actions.updateDraft((draft) => ({ ...draft, isCalibrating: !isCalibrating }));
    if (!isCalibrating) actions.requestFocus(revealedFields);
  }

  return (
    <ListRow role="checkbox" {...texts} isChecked={isCalibrating} onPress={toggleCalibration} />
  );
}
