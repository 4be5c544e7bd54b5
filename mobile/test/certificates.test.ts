import { screen } from 'expo-router/testing-library';
import { nativePrinter } from '@/native/printer';
import { launchForm, pressControl } from './forms';
import { flushUpdates, ID, MEMBER, STAFF } from './launch-app';

const CERTIFICATE = {
  id: ID,
  kind: 'course',
  number: '7KQ2-M9XD-41PB',
  holderName: 'Seoyeon Kim',
  title: 'Infection control',
  issuer: 'Sonbit',
  earnedAt: '2027-01-05T15:30:00.000Z',
  issuedAt: '2027-01-05T15:30:00.000Z',
  durationSec: 4320,
  score: 90,
  onResume: false,
};

function openCertificate(values = {}, account = MEMBER) {
  const path = `/certificates/${ID}`;
  return launchForm({ account, initialUrl: path, responses: { [path]: { ...CERTIFICATE, ...values } } });
}

test('shows the date in Seoul', async () => {
  await openCertificate();

  expect(screen.getByText('Jan 6, 2027')).toBeOnTheScreen();
});

test.each([
  [19, '19 s'],
  [600, '10 min'],
  [3590, '1 h'],
  [4320, '1 h 12 min'],
])('shows %i seconds as "%s"', async (durationSec, expected) => {
  await openCertificate({ durationSec });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('omits an unknown study time and an absent score', async () => {
  await openCertificate({ durationSec: null, score: null });

  expect(screen.getByText('Issued by')).toBeOnTheScreen();
  expect(screen.queryByText(/Time studied|Exam score/)).toBeNull();
});

test('offers staff no résumé switch', async () => {
  await openCertificate({}, STAFF);

  expect(screen.getByText('Seoyeon Kim')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('turns the résumé switch off again after a refusal', async () => {
  const writes = await openCertificate();
  await pressControl('switch', /Show on my résumé/);
  expect(screen.getByRole('switch')).toBeChecked();

  writes[0].respond(409, { code: 'too_many_resume_certificates', reason: 'Take one off first.' });
  await flushUpdates();

  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('says so when the PDF cannot be shared', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(nativePrinter, 'sharePdf').mockRejectedValueOnce(new Error('No space left on device'));
  await openCertificate();

  await pressControl('button', 'Share as PDF');

  expect(screen.getByText('The PDF could not be shared. Try again.')).toBeOnTheScreen();
});

describe('Records', () => {
  function openRecords(featureFlags) {
    return launchForm({
      account: { ...STAFF, featureFlags },
      initialUrl: '/records',
      responses: { '/certificates': { items: [CERTIFICATE], nextCursor: null } },
    });
  }

  test('leads to a certificate through the learning records', async () => {
    await openRecords({ missions: true, learning: true });

    await pressControl('radio', 'Learning records');
    await pressControl('button', /Infection control/);

    expect(screen).toHavePathname(`/certificates/${ID}`);
  });

  test('has no learning records when the learning flag is off', async () => {
    await openRecords({ missions: true });

    expect(screen.getByRole('radio')).toHaveTextContent('Missions');
  });
});
