import { act, renderHook } from '@testing-library/react-native';

import { useConfirm } from './Confirm';
import { OverlayProvider, useOverlayState } from './OverlayProvider';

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
