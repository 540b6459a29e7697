import { type ReactNode, useEffect, useMemo, useState } from 'react';
import {
  type EdgeInsets,
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { LayoutProvider } from '@/components/layout/LayoutProvider';

import { isBrowser, parameters as startupParameters } from './environment';

function parseInsets(text: string | null): EdgeInsets | null {
  if (!text) return null;
  const [top = 0, bottom = 0] = text.split(',').map((part) => Number(part) || 0);
  return { top, bottom, left: 0, right: 0 };
}

/** Returns the query parameters, until the `detail` of a `displaychange` event replaces them. */
function useDisplayParameters(): URLSearchParams {
  const [parameters, setParameters] = useState(startupParameters);
  useEffect(() => {
    if (!isBrowser) return undefined;
    const handleChange = (event: Event): void =>
      setParameters(new URLSearchParams((event as CustomEvent<string>).detail));
    window.addEventListener('displaychange', handleChange);
    return () => window.removeEventListener('displaychange', handleChange);
  }, []);
  return parameters;
}

/** Applies the parameters `fontScale=SCALE` and `insets=TOP,BOTTOM`. */
export function DisplayOverride({ children }: { children: ReactNode }): ReactNode {
  const parameters = useDisplayParameters();
  const systemInsets = useSafeAreaInsets();
  const insets = useMemo(() => parseInsets(parameters.get('insets')), [parameters]);
  return (
    <SafeAreaInsetsContext value={insets ?? systemInsets}>
      <LayoutProvider fontScale={Number(parameters.get('fontScale')) || undefined}>
        {children}
      </LayoutProvider>
    </SafeAreaInsetsContext>
  );
}
