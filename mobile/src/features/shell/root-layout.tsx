import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { ToastHost } from '@/components/toast-host';
import { useIsUpdateRequired } from '@/lib/app-version';
import { logFailure } from '@/lib/log';
import { useSessionStore } from '@/lib/session/session-store';
import { ThemeProvider, useTheme } from '@/theme/theme-provider';
import { useLinkCapture } from './link-navigation';
import { UpdateScreen } from './update-screen';
import { useStackOptions } from './use-stack-options';
import { useStartup } from './use-startup';

function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const isSignedIn = useSessionStore((state) => state.signedIn !== null);
  const isUpdateRequired = useIsUpdateRequired();
  const stackOptions = useStackOptions();
  useLinkCapture();
  useEffect(() => {
    setBackgroundColorAsync(colors.surface).catch(logFailure('Root background update'));
  }, [colors.surface]);

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {isUpdateRequired ? (
        <UpdateScreen />
      ) : (
        <Stack screenOptions={{ ...stackOptions, animation: 'none' }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
      )}
      <ToastHost />
    </>
  );
}

export function RootLayout(): ReactNode {
  const isReady = useStartup();
  return <ThemeProvider>{isReady && <RootNavigator />}</ThemeProvider>;
}
