import { useCallback } from 'react';

import { type PickerOption, PickerSheet } from './PickerSheet';
import { useShowSheet } from './SheetHost';

type PickOption = <Value>(
  title: string,
  options: readonly PickerOption<Value>[],
) => Promise<Value | undefined>;

/**
 * Returns a function that opens a picker and resolves once it has closed, to the selected value or
 * to undefined. Call it below a `Screen`.
 */
export function usePickOption(): PickOption {
  const showSheet = useShowSheet();
  return useCallback(
    <Value,>(title: string, options: readonly PickerOption<Value>[]) =>
      new Promise<Value | undefined>((resolve) => {
        let selectedValue: Value | undefined;
        showSheet((onClosed) => (
          <PickerSheet
            title={title}
            options={options}
            onSelect={(value) => (selectedValue = value)}
            onClosed={() => {
              onClosed();
              // iOS cannot present another modal in the frame that dismisses this one.
              requestAnimationFrame(() => resolve(selectedValue));
            }}
          />
        ));
      }),
    [showSheet],
  );
}
