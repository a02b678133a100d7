/** A failure whose `message` is written for the app's user and is shown unchanged. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

export const SAVE_FAILED_MESSAGE =
  'Nothing was saved. Check that the phone has free storage, then try again.';

export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}
