import { create } from 'zustand';
import { version } from '../../package.json';

// Not from expo-constants, whose copy of the app config can be stale in Metro's cache.
export const APP_VERSION: string = version;

/** Whether the server has rejected `APP_VERSION` as too old. */
export const useIsUpdateRequired = create<boolean>(() => false);
