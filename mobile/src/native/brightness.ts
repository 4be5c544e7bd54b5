import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { Brightness } from '@/lib/device';

// Serialized, so that a quick restore cannot overtake the call that it undoes.
const enqueueTask = pLimit(1);
let originalLevel: number | undefined;

export const nativeBrightness: Brightness = {
  maximizeBrightness: () =>
    enqueueTask(async () => {
      originalLevel ??= await getBrightnessAsync();
      await setBrightnessAsync(1);
    }),
  restoreBrightness: () =>
    enqueueTask(async () => {
      if (originalLevel === undefined) return;
      // Android overrides brightness per activity; iOS changes the system value itself.
      await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(originalLevel));
      originalLevel = undefined;
    }),
};
