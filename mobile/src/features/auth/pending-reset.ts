import { CODE_LIFETIME_MINUTES } from '@sonbit/contract/auth';
import { millisecondsInMinute } from 'date-fns/constants';
import { usePreferences } from '@/lib/preferences';

// The system can kill the app while the member reads the code in a mail app, so the reset's step is stored.

export function savePendingReset(email: string): void {
  const expiresAtMs = Date.now() + CODE_LIFETIME_MINUTES * millisecondsInMinute;
  usePreferences.setState({ passwordReset: { email, expiresAtMs } });
}

export function clearPendingReset(): void {
  usePreferences.setState({ passwordReset: null });
}

/** Returns the address of a reset whose code is still valid. */
export function findPendingResetEmail(): string | undefined {
  const { passwordReset } = usePreferences.getState();
  return passwordReset && passwordReset.expiresAtMs > Date.now() ? passwordReset.email : undefined;
}
