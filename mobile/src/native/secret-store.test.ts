import { setItemAsync } from 'expo-secure-store';
import { nativeSecretStore } from './secret-store';

test('binds a secret to this device', async () => {
  await nativeSecretStore.writeSecret('token', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', { keychainAccessible: 'this-device-only' });
});
