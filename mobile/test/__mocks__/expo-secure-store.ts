// An in-memory expo-secure-store. jest-expo's own mock stores nothing.

const secrets = new Map<string, string>();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'this-device-only';
export const getItemAsync = jest.fn(async (key: string) => secrets.get(key) ?? null);
export const setItemAsync = jest.fn(async (key: string, value: string) => {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key "${key}"`);
  secrets.set(key, value);
});
export const deleteItemAsync = jest.fn(async (key: string) => void secrets.delete(key));
