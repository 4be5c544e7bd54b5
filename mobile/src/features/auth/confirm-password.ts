import { authApi, type LoginName } from '@sonbit/contract/auth';
import { createAppClient } from '@/lib/api/app-client';
import { logFailure } from '@/lib/log';

/** Rejects unless `password` signs in the account with this login name. The token that proves it is revoked. */
export async function confirmPassword(login: LoginName, password: string): Promise<void> {
  const api = createAppClient();
  const { token } =
    'email' in login
      ? await api.call(authApi.signInMember, { body: { ...login, password } })
      : await api.call(authApi.signInStaff, { body: { ...login, password } });
  createAppClient({ token }).call(authApi.signOut, {}).catch(logFailure('Token revocation'));
}
