import { createContext, type ReactNode, useCallback, useState } from 'react';

import { useRequiredContext } from '@/utils/required-context';

type ShowSheet = (renderSheet: (onClosed: () => void) => ReactNode) => void;

const ShowSheetContext = createContext<ShowSheet | null>(null);

/** Holds the sheet that a descendant opens with `useShowSheet`. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheet, setSheet] = useState<ReactNode>(null);
  const showSheet = useCallback<ShowSheet>(
    (renderSheet) => setSheet(renderSheet(() => setSheet(null))),
    [],
  );
  return (
    <ShowSheetContext value={showSheet}>
      {children}
      {sheet}
    </ShowSheetContext>
  );
}

/**
 * Returns a function that opens a sheet in the enclosing `Screen` or `Sheet`, where it outlives the
 * caller. Use it in a control that remounts when the layout changes, or in a recycled list row.
 * `renderSheet` is called once, so the sheet keeps its initial props.
 */
export function useShowSheet(): ShowSheet {
  return useRequiredContext(ShowSheetContext, 'ShowSheetContext');
}
