import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Locale } from '@sonbit/contract/locale';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

interface Preferences {
  /** Null follows the device language. */
  locale: Locale | null;
  appearance: (typeof APPEARANCES)[number];
  hasAcceptedDisclaimer: boolean;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

const DEFAULT_PREFERENCES: Preferences = {
  locale: null,
  appearance: 'system',
  hasAcceptedDisclaimer: false,
  clockOffsetMs: 0,
};

/** Device-wide settings. They hold no account data, so they survive sign-out. */
export const usePreferences = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
