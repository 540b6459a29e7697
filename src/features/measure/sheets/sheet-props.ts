import type { MeasureForm } from '../use-measure-form';
import type { MeasureActions } from '../use-measure-state';

export interface MeasureSheetProps {
  form: MeasureForm;
  onApply: MeasureActions['updateDraft'];
  onClosed: () => void;
}
