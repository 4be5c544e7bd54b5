import { randomUUID } from 'node:crypto';
import { careerApi } from '@sonbit/contract/career';
import { qualificationsApi, workHistoryApi } from '@sonbit/contract/career-entries';
import { jobsApi } from '@sonbit/contract/jobs';
import { createMember } from '@sonbit/server/test/accounts';
import { buildJob, createApplicant, importJobs } from '@sonbit/server/test/career';
import { createImage, createPdf } from '@sonbit/server/test/files';
import type { ScreenContext, ScreenSpec } from './catalog';

async function getJobPath({ api, translateSample }: ScreenContext, title = 'Laser room nurse') {
  const { items } = await api.call(jobsApi.listJobs, { query: { q: translateSample(title) } });
  return `/jobs/${items[0].id}`;
}

async function getApplyPath(context: ScreenContext) {
  return `${await getJobPath(context)}/apply`;
}

/** The app's route for an item has the same path as its API resource. */
async function getItemPath({ api }: ScreenContext, listEndpoint, index: number) {
  const { items } = await api.call(listEndpoint);
  return `${listEndpoint.path}/${items[index].id}`;
}

export default [
  { name: 'career', login: 'member', path: '/career' },
  { name: 'career-empty', login: 'newMember', path: '/career' },
  { name: 'career-profile', login: 'member', path: '/profile' },
  {
    name: 'career-profile-preview',
    login: 'member',
    path: '/profile',
    prepare: ({ app, t }) => app.pressButton(t('career.profile.preview')),
  },
  { name: 'career-work-history', repeatsLayout: true, login: 'member', path: '/work-history' },
  {
    name: 'career-position',
    login: 'member',
    path: (context) => getItemPath(context, workHistoryApi.listEntries, 1),
  },
  { name: 'career-skills', repeatsLayout: true, login: 'member', path: '/skills' },
  { name: 'career-skill-new', repeatsLayout: true, login: 'member', path: '/skills/new' },
  { name: 'career-qualifications', login: 'member', path: '/qualifications' },
  { name: 'career-qualifications-empty', repeatsLayout: true, login: 'newMember', path: '/qualifications' },
  {
    name: 'career-qualification',
    login: 'member',
    path: (context) => getItemPath(context, qualificationsApi.listEntries, 1),
  },
  {
    name: 'career-qualification-delete',
    repeatsLayout: true,
    login: 'member',
    path: (context) => getItemPath(context, qualificationsApi.listEntries, 0),
    prepare: ({ app, t }) => app.pressButton(t('common.delete')),
  },
  {
    name: 'career-proof-sources',
    login: 'member',
    path: '/qualifications/new',
    prepare: ({ app, t }) => app.pressButton(t('files.choose')),
  },
  {
    name: 'career-proof-picked',
    login: 'member',
    path: '/qualifications/new',
    async prepare({ app, t }) {
      await app.pressButton(t('files.choose'));
      await app.pickFile(t('files.sources.library'), {
        name: 'licence.png',
        mimeType: 'image/png',
        buffer: await createImage(),
      });
      await app.getButton(t('files.replace')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'career-proof-pdf',
    repeatsLayout: true,
    login: 'member',
    path: '/qualifications/new',
    async prepare({ app, t }) {
      await app.pressButton(t('files.choose'));
      await app.pickFile(t('files.sources.files'), {
        name: 'licence.pdf',
        mimeType: 'application/pdf',
        buffer: await createPdf(),
      });
      await app.getByRole('img', 'licence.pdf').locator('canvas').waitFor();
      await app.getButton(t('files.replace')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'career-resume', login: 'member', path: '/resume' },
  { name: 'career-resume-empty', repeatsLayout: true, login: 'newMember', path: '/resume' },
  { name: 'career-resume-edit', login: 'member', path: '/resume/edit' },
  { name: 'career-jobs', login: 'member', path: '/jobs' },
  {
    name: 'career-jobs-region',
    login: 'member',
    path: '/jobs',
    prepare: ({ app, t }) => app.pressButton(t('jobs.region')),
  },
  { name: 'career-job', login: 'member', path: getJobPath },
  {
    name: 'career-job-closed',
    login: 'member',
    path: (context) => getJobPath(context, 'Seasonal vaccination nurse'),
  },
  {
    name: 'career-job-archived',
    repeatsLayout: true,
    path: '/',
    async prepare({ app, server, t }) {
      const key = randomUUID();
      const { [key]: jobId } = await importJobs(server, [buildJob('Night nurse', { key })]);
      const applicant = await createApplicant(server);
      await applicant.call(jobsApi.createApplication, { body: { jobId } });
      await importJobs(server, [buildJob('Night nurse', { key, archived: true })]);
      await app.open(`/jobs/${jobId}`, applicant);
      await app.getText(t('jobs.archivedHint')).waitFor();
    },
  },
  {
    name: 'career-apply-incomplete',
    path: '/',
    async prepare(context) {
      const { app, server, t } = context;
      const member = await createMember(server);
      await member.call(careerApi.updateResume, { body: {} });
      await app.open(await getApplyPath({ ...context, api: member }), member);
      await app.pressButton(t('jobs.apply.submit'));
    },
  },
  { name: 'career-apply', login: 'member', path: getApplyPath },
  { name: 'career-apply-without-resume', repeatsLayout: true, login: 'newMember', path: getApplyPath },
  { name: 'career-applications', login: 'member', path: '/applications' },
  {
    name: 'career-application',
    login: 'member',
    path: (context) => getItemPath(context, jobsApi.listApplications, 1),
  },
  {
    name: 'career-application-withdraw',
    repeatsLayout: true,
    login: 'member',
    path: (context) => getItemPath(context, jobsApi.listApplications, 0),
    prepare: ({ app, t }) => app.pressButton(t('jobs.withdraw.action')),
  },
] satisfies ScreenSpec[];
