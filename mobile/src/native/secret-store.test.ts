import { setItemAsync } from 'expo-secure-store';
import { nativeSecretStore } from './secret-store';

test('reads a secret that was written', async () => {
  await nativeSecretStore.writeSecret('token', 'secret');

  expect(await nativeSecretStore.readSecret('token')).toBe('secret');
});

test('reads null once the secret is removed', async () => {
  await nativeSecretStore.writeSecret('token', 'secret');

  await nativeSecretStore.removeSecret('token');

  expect(await nativeSecretStore.readSecret('token')).toBeNull();
});

test('binds a secret to this device', async () => {
  await nativeSecretStore.writeSecret('token', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', { keychainAccessible: 'this-device-only' });
});
