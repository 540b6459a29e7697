export const STORE_TIMEOUT_MS = 20_000;

export class StoreTimeoutError extends Error {
  constructor() {
    super(`The store did not respond within ${STORE_TIMEOUT_MS} ms`);
  }
}

/** Settles as `response` does, or rejects with `StoreTimeoutError`. The request is not cancelled. */
export function limitStoreWait<Response>(response: Promise<Response>): Promise<Response> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => reject(new StoreTimeoutError()), STORE_TIMEOUT_MS);
    response.finally(() => clearTimeout(timeout)).then(resolve, reject);
  });
}
