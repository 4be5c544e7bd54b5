import type { DeviceCase } from './device-driver';

export const BRIGHTNESS_CASES: DeviceCase[] = [
  {
    title: 'maximizes the brightness',
    async getActual({ device: { brightness }, isBrightnessMaximized }) {
      await brightness.maximizeBrightness();
      return isBrightnessMaximized();
    },
    expected: true,
  },
  {
    title: 'restores the brightness after it was maximized twice',
    async getActual({ device: { brightness }, isBrightnessMaximized }) {
      await brightness.maximizeBrightness();
      await brightness.maximizeBrightness();
      await brightness.restoreBrightness();
      return isBrightnessMaximized();
    },
    expected: false,
  },
  {
    title: 'restores the brightness while it is still being maximized',
    async getActual({ device: { brightness }, isBrightnessMaximized }) {
      await Promise.all([brightness.maximizeBrightness(), brightness.restoreBrightness()]);
      return isBrightnessMaximized();
    },
    expected: false,
  },
];
