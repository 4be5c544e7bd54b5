import { careerApi } from '@sonbit/contract/career';
import { type Certificate, certificatesApi } from '@sonbit/contract/certificates';
import { useQueryClient } from '@tanstack/react-query';
import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/list-card';
import { SwitchRow } from '@/components/selection-rows';
import { getQueryKey } from '@/lib/api/query-keys';
import { useApiMutation } from '@/lib/api/use-api-mutation';

export function ResumeSwitch({ certificate }: { certificate: Certificate }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const params = { id: certificate.id };
  const { mutate, isPending, variables } = useApiMutation(certificatesApi.updateCertificate, {
    invalidates: [certificatesApi.getCertificate, careerApi.getResume],
    onSuccess: (response) =>
      queryClient.setQueryData(getQueryKey(certificatesApi.getCertificate, { params }), response),
  });
  return (
    <ListCard>
      <SwitchRow
        icon={Briefcase}
        tone="violet"
        title={t('certificates.resume.show')}
        caption={t('certificates.resume.hint')}
        value={isPending ? variables.body.onResume : certificate.onResume}
        onChange={(onResume) => mutate({ params, body: { onResume } })}
      />
    </ListCard>
  );
}
