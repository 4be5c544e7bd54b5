import Constants from 'expo-constants';
import { create } from 'zustand';

export const APP_VERSION: string = Constants.expoConfig?.version ?? '';

/** Whether the server has rejected `APP_VERSION` as too old. */
export const useIsUpdateRequired = create<boolean>(() => false);
