import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

/** Android overrides the system level for one window. iOS has only the system level. */
export function mockBrightnessLibrary() {
  const brightnessLevels = { system: 0.3, window: undefined };
  const getScreenLevel = () => brightnessLevels.window ?? brightnessLevels.system;

  jest.mocked(getBrightnessAsync).mockImplementation(async () => getScreenLevel());
  jest.mocked(setBrightnessAsync).mockImplementation(async (level) => {
    brightnessLevels[Platform.OS === 'android' ? 'window' : 'system'] = level;
  });
  jest.mocked(restoreSystemBrightnessAsync).mockImplementation(async () => {
    brightnessLevels.window = undefined;
  });

  return { brightnessLevels, isBrightnessMaximized: () => getScreenLevel() === 1 };
}
