import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/theme/tokens';
import { ErrorBanner } from './banner';
import { Button, ButtonRow } from './button';
import { DoubleTapGuard } from './double-tap-guard';
import type { IconComponent } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';

export interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  hasCancelButton?: boolean;
  icon?: IconComponent;
  tone?: 'danger' | 'primary';
  /** Keeps a double tap on the opening button from confirming. Defaults to true for the `danger` tone. */
  isIrreversible?: boolean;
  isBusy?: boolean;
  error?: Error | null;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  hasCancelButton = true,
  icon = TriangleAlert,
  tone = 'danger',
  isIrreversible = tone === 'danger',
  isBusy,
  error = null,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const buttons = (
    <ButtonRow>
      {hasCancelButton && (
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      )}
      <Button tone={tone} label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
    </ButtonRow>
  );
  return (
    <Sheet title={title} icon={icon} tone={tone} onClose={onClose}>
      <Text color="muted" isCentered style={{ marginBottom: SPACING.sm }}>
        {message}
      </Text>
      <ErrorBanner error={error} />
      {isIrreversible ? <DoubleTapGuard>{buttons}</DoubleTapGuard> : buttons}
    </Sheet>
  );
}
