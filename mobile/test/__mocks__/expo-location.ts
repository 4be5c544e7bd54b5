export { PermissionStatus } from 'expo';

export const getForegroundPermissionsAsync = jest.fn(async () => ({
  status: 'undetermined',
  granted: false,
  canAskAgain: true,
}));
export const getLastKnownPositionAsync = jest.fn(async () => null);
export const getCurrentPositionAsync = jest.fn();
export const Accuracy = { Balanced: 3 };
