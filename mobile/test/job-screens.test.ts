import { screen } from '@testing-library/react-native';
import { launchForm, pressControl } from './forms';
import { ID, MEMBER } from './launch-app';

const JOB = {
  id: ID,
  title: 'Nurse',
  employerName: 'Maru Clinic',
  region: 'seoul',
  employment: 'full',
  shift: null,
  salaryKrw: null,
  closesOn: '2999-12-31',
  archived: false,
  application: null,
  description: '',
  fieldTag: null,
};
const UNTOUCHED_RESUME = {
  accountId: ID,
  displayName: 'Mina',
  headline: '',
  email: MEMBER.email,
  summary: '',
  prefRegion: null,
  prefEmployment: null,
  prefMinSalaryKrw: null,
  prefShift: 'any',
  workHistory: [],
  skills: [],
  qualifications: [],
  savedAt: MEMBER.createdAt,
};

describe('an untouched résumé', () => {
  async function pressSend() {
    const writes = await launchForm({
      account: { ...MEMBER, verified: false },
      initialUrl: `/jobs/${ID}/apply`,
      responses: { [`/jobs/${ID}`]: JOB, '/resume': UNTOUCHED_RESUME },
    });
    await pressControl('button', 'Send application');
    return writes;
  }

  test('is not sent before the member is told what is missing', async () => {
    const writes = await pressSend();

    expect(
      screen.getByText(/^Missing: A summary · Work history · Skills or qualifications · A verified e-mail/),
    ).toBeOnTheScreen();
    expect(writes).toEqual([]);
  });

  test('can be sent after that', async () => {
    const writes = await pressSend();
    await pressControl('button', 'Send anyway');

    expect(writes).toHaveLength(1);
  });
});

test('an archived job tells its applicant that it was taken down', async () => {
  const job = { ...JOB, archived: true, application: { id: ID, status: 'submitted' } };
  await launchForm({ account: MEMBER, initialUrl: `/jobs/${ID}`, responses: { [`/jobs/${ID}`]: job } });

  expect(screen.getByText('The employer has taken this job down.')).toBeOnTheScreen();
  expect(screen.queryByText('Apply by')).toBeNull();
});
