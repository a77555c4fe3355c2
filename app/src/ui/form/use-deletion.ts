import { useState } from 'react';

/** For an edit screen that closes after a deletion. Omit its `LeaveGuard` while `isDeleting` is true. */
export function useDeletion<Args extends unknown[]>(
  deleteAndLeave: (...args: Args) => Promise<void>,
): [runDeletion: (...args: Args) => Promise<void>, isDeleting: boolean] {
  const [isDeleting, setIsDeleting] = useState(false);

  async function runDeletion(...args: Args): Promise<void> {
    setIsDeleting(true);
    await deleteAndLeave(...args).finally(() => setIsDeleting(false));
  }
  return [runDeletion, isDeleting];
}
