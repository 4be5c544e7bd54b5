import { careerApi, type Resume } from '@sonbit/contract/career';
import { type Job, jobsApi } from '@sonbit/contract/jobs';
import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import FileUser from 'lucide-react-native/icons/file-user';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { EmptyState } from '@/components/empty-state';
import { FormLoader } from '@/components/form-loader';
import { FormScreen } from '@/components/form-screen';
import { DetailHeader } from '@/components/header';
import { ListCard } from '@/components/list-card';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { ResumeDocument } from '@/features/career/resume/resume-document';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { useApiQuery } from '@/lib/api/use-api-query';
import { joinCaption } from '@/lib/format';
import { useAccount } from '@/lib/session/session-provider';
import { showToast } from '@/lib/toast';
import { useClientId } from '@/lib/use-client-id';
import { useDisclosure } from '@/lib/use-disclosure';
import { JobRow } from './job-row';
import { APPLICATION_READS, cacheApplication } from './queries';
import { listResumeGaps, ResumeGapsSection } from './resume-gaps';

function ApplyForm({ job, resume }: { job: Job; resume: Resume }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const id = useClientId();
  const gaps = listResumeGaps(resume, useAccount());
  const confirmSheet = useDisclosure();
  const createApplication = useApiMutation(jobsApi.createApplication, {
    invalidates: APPLICATION_READS,
    hasInlineError: true,
    onSuccess(application) {
      cacheApplication(queryClient, application);
      showToast(t('jobs.apply.sent'));
    },
  });
  const headerProps = { title: t('jobs.apply.title'), parentHref: `/jobs/${job.id}` };
  const editAction = { label: t('career.resume.edit'), onPress: () => router.navigate('/resume/edit') };

  function sendApplication(): void {
    confirmSheet.close();
    createApplication.mutate({ body: { id, jobId: job.id } });
  }

  if (!resume.savedAt) {
    return (
      <Screen header={<DetailHeader {...headerProps} isModal />}>
        <EmptyState
          icon={FileUser}
          title={t('jobs.apply.resumeRequired')}
          message={t('career.resume.unsavedHint')}
          action={editAction}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      {...headerProps}
      submitLabel={t('jobs.apply.submit')}
      mutation={createApplication}
      successHref={`/applications/${id}`}
      isDirty={false}
      onSubmit={gaps.length > 0 ? confirmSheet.open : sendApplication}
    >
      <ListCard>
        <JobRow job={job} />
      </ListCard>
      {gaps.length > 0 && <ResumeGapsSection gaps={gaps} />}
      <Banner icon={Info} message={t('jobs.apply.disclosure', { employerName: job.employerName })} />
      <Section title={t('career.resume.title')} action={editAction}>
        <ResumeDocument resume={resume} />
      </Section>
      {confirmSheet.isOpen && (
        <ConfirmSheet
          tone="primary"
          isIrreversible
          title={t('jobs.gaps.confirmTitle')}
          message={t('jobs.gaps.confirmMessage', {
            items: joinCaption(...gaps.map((gap) => t(`jobs.gaps.items.${gap}`))),
          })}
          confirmLabel={t('jobs.gaps.confirm')}
          onConfirm={sendApplication}
          onClose={confirmSheet.close}
        />
      )}
    </FormScreen>
  );
}

export function ApplyScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const jobQuery = useApiQuery(jobsApi.getJob, { params: { id } });
  const resumeQuery = useApiQuery(careerApi.getResume, {});
  const headerProps = { title: t('jobs.apply.title'), parentHref: `/jobs/${id}` };
  return (
    <FormLoader {...headerProps} query={jobQuery}>
      {(job) => (
        <FormLoader {...headerProps} query={resumeQuery}>
          {(resume) => <ApplyForm job={job} resume={resume} />}
        </FormLoader>
      )}
    </FormLoader>
  );
}
