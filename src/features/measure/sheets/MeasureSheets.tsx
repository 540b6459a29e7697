import { type ReactNode, useRef } from 'react';

import type { MeasureForm } from '../use-measure-form';
import { AcrossTurnsSheet } from './AcrossTurnsSheet';
import { CablePickerSheet } from './CablePickerSheet';
import type { MeasureSheetProps } from './sheet-props';
import { TopLayerSheet } from './TopLayerSheet';

const SHEETS = {
  cablePicker: CablePickerSheet,
  acrossTurns: AcrossTurnsSheet,
  topLayer: TopLayerSheet,
};

/** Shows the form's open sheet. After a change, the focus moves on once the sheet has closed. */
export function MeasureSheets({ form }: { form: MeasureForm }): ReactNode {
  const isAppliedRef = useRef(false);
  const { actions, openSheet } = form;
  if (!openSheet) return null;

  const applyChange: MeasureSheetProps['onApply'] = (update) => {
    isAppliedRef.current = true;
    actions.updateDraft(update);
  };

  function handleClosed(): void {
    actions.setOpenSheet(null);
    if (isAppliedRef.current) actions.requestFocus();
    isAppliedRef.current = false;
  }

  const OpenSheet = SHEETS[openSheet];
  return <OpenSheet form={form} onApply={applyChange} onClosed={handleClosed} />;
}
