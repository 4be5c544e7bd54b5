import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Locale } from '@sonbit/contract/locale';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

interface Preferences {
  /** Null follows the device language. */
  locale: Locale | null;
  /** Whether the person now at the device chose `locale`, and their account does not have it yet. */
  isLocaleUnsaved: boolean;
  appearance: (typeof APPEARANCES)[number];
  hasAcceptedDisclaimer: boolean;
  playbackRate: number;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** The organization code of the last account to sign out. Null after a member. */
  organizationCode: string | null;
  /** A password reset that waits for its mailed code. */
  passwordReset: { email: string; expiresAtMs: number } | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  locale: null,
  isLocaleUnsaved: false,
  appearance: 'system',
  hasAcceptedDisclaimer: false,
  playbackRate: 1,
  clockOffsetMs: 0,
  organizationCode: null,
  passwordReset: null,
};

/** Device-wide settings and the state of the signed-out screens. They survive sign-out. */
export const usePreferences = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
