import type { Qualification, VerifyStatus } from '@sonbit/contract/career-entries';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '@/components/icon';
import { ListCard, ListRow } from '@/components/list-card';
import { Pill } from '@/components/pill';
import type { Tone } from '@/theme/palettes';

export const VERIFY_STATUS_STYLES: Record<VerifyStatus, { icon: IconComponent; tone: Tone }> = {
  unverified: { icon: CircleDashed, tone: 'muted' },
  pending: { icon: Clock, tone: 'warning' },
  verified: { icon: CircleCheck, tone: 'success' },
  rejected: { icon: CircleX, tone: 'danger' },
};

export function VerifyStatusPill({ status }: { status: VerifyStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={VERIFY_STATUS_STYLES[status].tone} label={t(`career.verifyStatuses.${status}.label`)} />;
}

export function VerifyStatusCard({ qualification }: { qualification: Qualification }): ReactNode {
  const { t } = useTranslation();
  const { verifyStatus, decisionReason } = qualification;
  const hint = t(`career.verifyStatuses.${verifyStatus}.hint`);
  return (
    <ListCard>
      <ListRow
        {...VERIFY_STATUS_STYLES[verifyStatus]}
        title={t(`career.verifyStatuses.${verifyStatus}.label`)}
        caption={decisionReason ? `${decisionReason}\n${hint}` : hint}
      />
    </ListCard>
  );
}
