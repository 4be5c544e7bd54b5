// Sample data, written by a model. The member, the employers and the issuers are fictional.
import { readFile } from 'node:fs/promises';
import { careerApi } from '@sonbit/contract/career';
import { qualificationsApi, skillsApi, workHistoryApi } from '@sonbit/contract/career-entries';
import { jobsApi } from '@sonbit/contract/jobs';
import { getOnlyRow } from '@sonbit/server/database/queries';
import type { ApiClient } from '@sonbit/server/test/api-client';
import { uploadFile } from '@sonbit/server/test/files';
import type { SampleContext } from '../sample-context';

const SKILL_NAMES = [
  'Laser aftercare',
  'Wound dressing',
  'IV therapy',
  'Sterilization',
  'Patient counselling',
  'Japanese',
];

async function fillProfile({ getDate, setDay, translate }: SampleContext, member: ApiClient): Promise<void> {
  await member.call(careerApi.updateProfile, {
    body: { headline: translate('Dermatology nurse, 6 years'), visibility: 'employers' },
  });
  await member.call(workHistoryApi.createEntry, {
    body: {
      employer: translate('Pureun Hospital (sample)'),
      role: translate('Surgical ward nurse'),
      startDate: getDate(-2250),
      endDate: getDate(-1400),
    },
  });
  await member.call(workHistoryApi.createEntry, {
    body: {
      employer: translate('Miso Skin Clinic (sample)'),
      role: translate('Dermatology nurse'),
      startDate: getDate(-1370),
    },
  });
  for (const [index, name] of SKILL_NAMES.entries()) {
    // Skills are listed in order of creation time.
    setDay(-20, `10:0${index}`);
    await member.call(skillsApi.createEntry, { body: { name: translate(name) } });
  }
  await member.call(careerApi.replaceResume, {
    body: {
      summary: translate(
        'Six years in surgical and dermatology nursing. I run a two-room laser suite, wrote its aftercare guide and train new colleagues.',
      ),
      prefRegion: 'seoul',
      prefEmployment: 'full',
      prefMinSalaryKrw: 45_000_000,
      prefShift: 'day',
    },
  });
}

async function addQualifications(
  { getDate, setDay, runCommand, translate }: SampleContext,
  member: ApiClient,
): Promise<void> {
  const proofBytes = await readFile(new URL(translate('certificate.png'), import.meta.url));
  const licence = await member.call(qualificationsApi.createEntry, {
    body: {
      name: translate('Registered nurse'),
      issuer: translate('Sample Licensing Board'),
      issuedOn: getDate(-2280),
      proofUrl: await uploadFile(member, proofBytes, translate('Nursing licence.png')),
    },
  });
  await member.call(qualificationsApi.createEntry, {
    body: {
      name: translate('Basic life support'),
      issuer: translate('Sample Training Centre'),
      issuedOn: getDate(-60),
      proofUrl: await uploadFile(member, proofBytes, translate('Life support certificate.png')),
    },
  });
  setDay(-18);
  await runCommand(['decide', 'qualification', licence.id, 'verified']);
}

/** Returns the id of the application. */
async function applyForJob(member: ApiClient, title: string): Promise<string> {
  const { items } = await member.call(jobsApi.listJobs, { query: { q: title } });
  const { id } = await member.call(jobsApi.createApplication, { body: { jobId: getOnlyRow(items).id } });
  return id;
}

async function addApplications(
  { setDay, runCommand, translate }: SampleContext,
  member: ApiClient,
): Promise<void> {
  setDay(-9);
  const applicationId = await applyForJob(member, translate('Recovery room nurse'));
  setDay(-3, '15:20');
  const reason = translate('We would like to meet you next week, and will write to you to agree on a time.');
  await runCommand(['decide', 'application', applicationId, 'interview', '--reason', reason]);
  setDay(-2);
  await applyForJob(member, translate('Senior aesthetician'));
}

export default async function loadCareerSamples(samples: SampleContext): Promise<void> {
  samples.setDay(-20);
  await samples.importFile(new URL('jobs.yaml', import.meta.url));
  const member = await samples.signIn('member');
  await fillProfile(samples, member);
  await addQualifications(samples, member);
  await addApplications(samples, member);
}
