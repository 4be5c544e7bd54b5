import type { NativeStackNavigationOptions } from 'expo-router';
import { useTheme } from '@/theme/theme-provider';

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    // iOS 26 goes back on a swipe from anywhere, which competes with swiping cards and panning images.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: useTheme().colors.surface },
  };
}
