import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDevice, type Permission } from '@/lib/device';
import { showErrorToast } from '@/lib/toast';
import { ConfirmSheet } from './confirm-sheet';
import type { IconComponent } from './icon';

interface PromptContent {
  icon: IconComponent;
  title: string;
  message: string;
}

interface PermissionPromptOptions {
  permission: Permission;
  /** Why the permission is needed. Shown before the system prompt. */
  rationale: PromptContent;
  /** What is unavailable without it. Shown with a link to Settings. */
  denied: PromptContent;
  onGranted(): unknown;
}

interface PermissionPrompt {
  /** Calls `onGranted`, asking for the permission first if necessary. */
  ensurePermission(): void;
  /** Render this in the screen. */
  sheet: ReactNode;
}

export function usePermissionPrompt({
  permission,
  rationale,
  denied,
  onGranted,
}: PermissionPromptOptions): PermissionPrompt {
  const { t } = useTranslation();
  const [stage, setStage] = useState<'closed' | 'rationale' | 'denied'>('closed');

  async function checkPermission(): Promise<void> {
    const { granted, canAskAgain } = await permission.getStatus();
    if (granted) await onGranted();
    else setStage(canAskAgain ? 'rationale' : 'denied');
  }

  async function requestPermission(): Promise<void> {
    const { granted } = await permission.request();
    if (granted) await onGranted();
    else setStage('denied');
  }

  function showSystemPrompt(): void {
    setStage('closed');
    requestPermission().catch(showErrorToast);
  }

  function openSettings(): void {
    setStage('closed');
    getDevice().openSettings().catch(showErrorToast);
  }

  const sheetsByStage = {
    closed: null,
    // The App Store requires that every way out of this sheet leads to the system prompt.
    rationale: (
      <ConfirmSheet
        {...rationale}
        tone="primary"
        hasCancelButton={false}
        confirmLabel={t('common.continue')}
        onConfirm={showSystemPrompt}
        onClose={showSystemPrompt}
      />
    ),
    denied: (
      <ConfirmSheet
        {...denied}
        tone="primary"
        cancelLabel={t('common.notNow')}
        confirmLabel={t('common.openSettings')}
        onConfirm={openSettings}
        onClose={() => setStage('closed')}
      />
    ),
  };
  return {
    ensurePermission: () => void checkPermission().catch(showErrorToast),
    sheet: sheetsByStage[stage],
  };
}
