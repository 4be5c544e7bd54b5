import type { NativeStackNavigationOptions } from 'expo-router';
import { useTheme } from '@/theme/theme-provider';

export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useTheme().colors.surface } };
}
