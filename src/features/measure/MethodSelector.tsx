import { memo, type ReactNode } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { useFieldScope } from '@/components/fields/keypad/FieldScope';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { InputMethod } from './fields';
import type { MeasureActions } from './use-measure-state';

const METHODS = [
  { value: 'dimensions', icon: 'ruler' },
  { value: 'rim', icon: 'arrow-down-to-line' },
  { value: 'turns', icon: 'rotate-cw' },
  { value: 'marks', icon: 'hash' },
  { value: 'weight', icon: 'weight' },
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
