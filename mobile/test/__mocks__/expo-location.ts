export { PermissionStatus } from 'expo';

export const getForegroundPermissionsAsync = jest.fn(async () => ({
  status: 'undetermined',
  granted: false,
  canAskAgain: true,
}));
