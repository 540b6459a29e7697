import { useMutation, useQueryClient } from '@tanstack/react-query';

const MUTATION_KEY = ['store'];

interface StoreRequest<Result> {
  /** Does nothing while a purchase or a restore is running, so a double tap sends one request. */
  sendRequest: () => void;
  isPending: boolean;
  isError: boolean;
  result: Result | undefined;
}

/** The state of a purchase or a restore that the user starts. */
export function useStoreRequest<Result>(request: () => Promise<Result>): StoreRequest<Result> {
  const queryClient = useQueryClient();
  const { mutate, isPending, isError, data } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: request,
  });

  function sendRequest(): void {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutate();
  }

  return { sendRequest, isPending, isError, result: data };
}
