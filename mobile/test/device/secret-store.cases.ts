import { type DeviceCase, getSettledStatus } from './device-driver';

export const SECRET_STORE_CASES: DeviceCase[] = [
  {
    title: 'reads the value that was written last',
    async getActual({ device: { secretStore } }) {
      await secretStore.writeSecret('token', 'old');
      await secretStore.writeSecret('token', 'new');
      return secretStore.readSecret('token');
    },
    expected: 'new',
  },
  {
    title: 'reads null once the secret is removed',
    async getActual({ device: { secretStore } }) {
      await secretStore.writeSecret('token', 'secret');
      await secretStore.removeSecret('token');
      return secretStore.readSecret('token');
    },
    expected: null,
  },
  {
    title: 'rejects a key with a slash',
    getActual: ({ device: { secretStore } }) =>
      getSettledStatus(secretStore.writeSecret('account/token', 'secret')),
    expected: 'rejected',
  },
];
