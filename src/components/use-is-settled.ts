import { useEffect, useState } from 'react';

/** Returns true once `value` has stayed the same for `delayMs`. */
export function useIsSettled<Value>(value: Value, delayMs: number): boolean {
  const [settledValue, setSettledValue] = useState<Value>();
  useEffect(() => {
    const timeout = setTimeout(() => setSettledValue(value), delayMs);
    return () => clearTimeout(timeout);
  }, [value, delayMs]);
  return settledValue === value;
}
