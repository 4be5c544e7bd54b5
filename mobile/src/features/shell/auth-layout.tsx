import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { SheetHost } from '@/components/sheet-host';
import { ApiProvider, createQueryClient } from '@/lib/api/api-provider';
import { createAppClient } from '@/lib/api/app-client';
import { usePreferences } from '@/lib/preferences';
import { useStackOptions } from './use-stack-options';

export function AuthLayout(): ReactNode {
  const [clients] = useState(() => ({ api: createAppClient(), queryClient: createQueryClient() }));
  const hasAcceptedDisclaimer = usePreferences((state) => state.hasAcceptedDisclaimer);
  return (
    <ApiProvider {...clients}>
      <SheetHost>
        <Stack screenOptions={useStackOptions()}>
          <Stack.Protected guard={!hasAcceptedDisclaimer}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
          <Stack.Protected guard={hasAcceptedDisclaimer}>
            <Stack.Screen name="sign-in" />
            <Stack.Screen name="sign-up" />
            <Stack.Screen name="forgot-password" />
          </Stack.Protected>
        </Stack>
      </SheetHost>
    </ApiProvider>
  );
}
