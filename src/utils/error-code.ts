/** Tests the `code` that an Expo native module attaches to its errors. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
