import { act, renderHook, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createI18n } from '@/utils/i18n/i18n';
import { TranslationContext } from '@/utils/i18n/use-translation';

import { LayoutProvider } from '../layout/LayoutProvider';
import { useConfirm } from './Confirm';
import { OverlayProvider, useOverlayState } from './OverlayProvider';
import { Sheet } from './Sheet';
import { useShowSheet } from './SheetHost';
import { useSheet } from './use-sheet';

async function askTwoQuestions() {
  const { result } = renderHook(() => ({ confirm: useConfirm(), ...useOverlayState() }), {
    wrapper: OverlayProvider,
  });
  let answers;
  await act(async () => {
    answers = ['First', 'Second'].map((title) =>
      result.current.confirm({ title, message: '', confirmLabel: 'Yes' }),
    );
  });
  return { answers, request: result.current.confirmRequest };
}

test('a question that another one replaces resolves to false', async () => {
  const { answers } = await askTwoQuestions();
  await expect(answers[0]).resolves.toBe(false);
});

test('the replacing question resolves to its own answer', async () => {
  const { answers, request } = await askTwoQuestions();
  act(() => request.resolve(true));
  await expect(answers[1]).resolves.toBe(true);
});

function TestSheet({ children = null }) {
  return (
    <Sheet controller={useSheet(jest.fn())} title="Sheet">
      {children}
    </Sheet>
  );
}

function OuterSheet({ children }) {
  return (
    <TranslationContext value={createI18n('en')}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <LayoutProvider>
          <OverlayProvider>
            <TestSheet>{children}</TestSheet>
          </OverlayProvider>
        </LayoutProvider>
      </SafeAreaInsetsContext>
    </TranslationContext>
  );
}

test('only the inner of two nested sheets shows a question', async () => {
  jest.useFakeTimers();
  const { result } = renderHook(() => ({ confirm: useConfirm(), showSheet: useShowSheet() }), {
    wrapper: OuterSheet,
  });
  await act(async () => result.current.showSheet(() => <TestSheet />));
  await act(
    async () =>
      void result.current.confirm({ title: 'Question', message: '', confirmLabel: 'Yes' }),
  );
  const innerWindow = within(screen.UNSAFE_getAllByType(Modal)[1]);
  expect(screen.getAllByText('Question', { includeHiddenElements: true })).toHaveLength(1);
  expect(innerWindow.getByText('Question')).toBeOnTheScreen();
});
