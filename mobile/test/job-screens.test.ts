import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { launchForm, pressControl } from './forms';
import { flushUpdates, ID, launchApp, MEMBER } from './launch-app';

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

function openJob(fields: object) {
  const path = `/jobs/${ID}`;
  return launchForm({ account: MEMBER, initialUrl: path, responses: { [path]: { ...JOB, ...fields } } });
}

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
  await openJob({ archived: true, application: { id: ID, status: 'submitted' } });

  expect(screen.getByText('The employer has taken this job down.')).toBeOnTheScreen();
  expect(screen.queryByText('Apply by')).toBeNull();
});

test('a job past its closing date disables Apply', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T10:00:00+09:00') });
  await openJob({ closesOn: '2027-01-07' });

  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('a Korean search and a region filter narrow the job list', async () => {
  await launchApp({
    account: MEMBER,
    initialUrl: '/jobs',
    handleRequest(request) {
      const { pathname, searchParams } = new URL(request.url);
      if (pathname !== '/jobs') return;
      const isFiltered = searchParams.get('q') === '간호' && searchParams.get('region') === 'busan';
      const title = isFiltered ? '병동 간호사' : '치과위생사';
      request.respond(200, { items: [{ ...JOB, title }], nextCursor: null });
    },
  });
  fireEvent.changeText(screen.getByRole('searchbox'), '간호');
  await pressControl('button', 'Region');
  await pressControl('radio', 'Busan');

  expect(screen.getByRole('button', { name: /Maru Clinic/ })).toHaveTextContent(/병동 간호사/);
});

test('a double tap on Withdraw application does not confirm the withdrawal', async () => {
  const path = `/applications/${ID}`;
  const application = {
    id: ID,
    jobId: ID,
    accountId: ID,
    status: 'submitted',
    createdAt: MEMBER.createdAt,
    job: JOB,
    decisionReason: null,
    resume: UNTOUCHED_RESUME,
  };
  const writes = await launchForm({ account: MEMBER, initialUrl: path, responses: { [path]: application } });

  fireEvent.press(screen.getByRole('button', { name: 'Withdraw application' }));
  // fireEvent would bubble the ignored press to the sheet's overlay. userEvent stops at the touch responder.
  await userEvent.press(screen.getByRole('button', { name: 'Withdraw' }));
  await flushUpdates();
  expect(writes).toEqual([]);

  await pressControl('button', 'Withdraw');
  expect(writes).toHaveLength(1);
});
