import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SheetHost } from '@/components/sheet-host';
import { RequiredPasswordScreen } from '@/features/auth/change-password-screens';
import { OperatorNoticeScreen } from '@/features/auth/operator-notice-screen';
import { useAccountRefresh } from '@/features/auth/use-account-refresh';
import { SessionProvider, useAccount } from '@/lib/session/session-provider';
import { BackgroundTasks } from './background-tasks';
import { useStackOptions } from './use-stack-options';

function AccountNavigator(): ReactNode {
  const account = useAccount();
  const stackOptions = useStackOptions();
  useAccountRefresh();
  if (account.mustChangePassword) return <RequiredPasswordScreen />;
  if (account.type === 'operator') return <OperatorNoticeScreen />;
  return (
    <>
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <BackgroundTasks />
    </>
  );
}

export function AppLayout(): ReactNode {
  return (
    <SessionProvider>
      <SheetHost>
        <AccountNavigator />
      </SheetHost>
    </SessionProvider>
  );
}
