import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Hash from 'lucide-react-native/icons/hash';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { useFieldScope } from '@/components/fields/keypad/FieldScope';

import type { InputMethod } from './fields';
import type { MeasureActions } from './use-measure-state';

const METHODS = [
  { value: 'dimensions', icon: Ruler },
  { value: 'rim', icon: ArrowDownToLine },
  { value: 'turns', icon: RotateCw },
  { value: 'marks', icon: Hash },
  { value: 'weight', icon: Weight },
] as const;

interface MethodSelectorProps {
  method: InputMethod;
  actions: MeasureActions;
}

export const MethodSelector = memo(function MethodSelector({
  method,
  actions,
}: MethodSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { isKeypadVisible } = useFieldScope();

  function changeMethod(nextMethod: InputMethod): void {
    actions.setMethod(nextMethod);
    if (isKeypadVisible) actions.requestFocus();
  }

  return (
    <SegmentedControl<InputMethod>
      label={t('measure.method')}
      options={METHODS.map((option) => ({
        ...option,
        label: t(`measure.methods.${option.value}`),
      }))}
      value={method}
      onChange={changeMethod}
    />
  );
});
