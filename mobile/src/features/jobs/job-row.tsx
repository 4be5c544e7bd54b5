import type { JobSummary } from '@sonbit/contract/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/avatar';
import { ListRow, type ListRowProps } from '@/components/list-card';
import { joinCaption } from '@/lib/format';
import { useIsVeryNarrow } from '@/theme/use-is-narrow';

export function EmployerAvatar({ employerName }: { employerName: string }): ReactNode {
  const [initial = ''] = employerName;
  const isVeryNarrow = useIsVeryNarrow();
  return !isVeryNarrow && <Avatar name={initial} size={40} />;
}

interface JobRowProps extends Pick<ListRowProps, 'caption' | 'pill' | 'onPress'> {
  job: Pick<JobSummary, 'title' | 'employerName' | 'region'>;
}

export function JobRow({ job: { title, employerName, region }, ...rowProps }: JobRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<EmployerAvatar employerName={employerName} />}
      title={title}
      caption={joinCaption(employerName, t(`jobs.regions.${region}`))}
      {...rowProps}
    />
  );
}
