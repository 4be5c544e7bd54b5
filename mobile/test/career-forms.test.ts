import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { prepareUpload } from '@/features/files/upload/prepare-upload';
import { LocalizedError } from '@/lib/error-message';
import { fillField, getDayName, launchForm, parseBody, pickDate, pressControl, settleRequest } from './forms';
import { flushUpdates, ID, MEMBER } from './launch-app';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('@/features/files/upload/pick-file', () => ({ pickFile: async () => ({}) }));
jest.mock('@/features/files/upload/prepare-upload', () => ({ prepareUpload: jest.fn() }));

const PHOTO = { id: ID, url: `/files/${ID}`, name: 'licence.jpg', mime: 'image/jpeg', sizeBytes: 1024 };
const PROFILE = { accountId: ID, displayName: 'Mina', photoUrl: null, headline: '', visibility: 'private' };
const SKILL = { id: ID, accountId: ID, name: 'Wound care' };

beforeEach(() => {
  jest.mocked(prepareUpload).mockResolvedValue({
    uri: 'file:///new.jpg',
    name: 'new.jpg',
    mime: 'image/jpeg',
    sizeBytes: 1024,
    form: new FormData(),
  });
});

function openForm(path: string, savedValues: object, initialUrl = path) {
  return launchForm({ account: MEMBER, initialUrl, responses: { [path]: savedValues } });
}

async function pickPhoto(buttonName: string) {
  await pressControl('button', buttonName);
  await pressControl('button', 'Choose from photos');
}

describe('the profile form', () => {
  async function startPublicSaveWithPhoto() {
    const writes = await openForm('/profile', PROFILE);
    await pickPhoto('Add a photo');
    await pressControl('radio', /^Public/);
    await pressControl('button', 'Save');
    return writes;
  }

  test('sends only the edited field', async () => {
    const writes = await openForm('/profile', { ...PROFILE, visibility: 'public' });
    await fillField('Headline', 'Nurse');
    await pressControl('button', 'Save');

    expect(writes.map(parseBody)).toEqual([{ headline: 'Nurse' }]);
  });

  test('previews unsaved edits', async () => {
    const sharedProfile = { ...PROFILE, workHistory: [], skills: [], qualifications: [] };
    await launchForm({
      account: MEMBER,
      initialUrl: '/profile',
      responses: { '/profile': PROFILE, [`/profiles/${ID}`]: sharedProfile },
    });
    await fillField('Headline', 'Unsaved headline');
    await pressControl('radio', /^Public/);
    await pressControl('button', 'Preview what others see');

    expect(screen.getByText(/^Anyone signed in to Sonbit sees this/)).toBeOnTheScreen();
    expect(screen.getByText('Unsaved headline')).toBeOnTheScreen();
  });

  test('updates only the unedited fields after a refetch', async () => {
    const responses = { '/profile': PROFILE };
    await launchForm({ account: MEMBER, initialUrl: '/profile', responses });
    await fillField('Headline', 'Local headline');
    act(() => focusManager.setFocused(false));
    responses['/profile'] = { ...PROFILE, displayName: 'Remote Name', headline: 'Remote headline' };
    act(() => focusManager.setFocused(true));
    await flushUpdates();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Remote Name');
    expect(screen.getByLabelText('Headline')).toHaveDisplayValue('Local headline');
  });

  test('sends a field that was changed back after a failed save', async () => {
    const writes = await openForm('/profile', PROFILE);
    await pressControl('radio', /^Public/);
    await pressControl('button', 'Save');
    await settleRequest(() => writes[0].respond(500, { code: 'internal_error', reason: 'Failed' }));
    await pressControl('radio', /^Private/);
    await pressControl('button', 'Save');

    expect(parseBody(writes[1])).toEqual({ visibility: 'private' });
  });

  test('saves nothing after Close and Discard during the upload', async () => {
    const writes = await startPublicSaveWithPhoto();
    await pressControl('button', 'Close');
    await pressControl('button', 'Discard');
    await settleRequest(() => writes[0].respond(201, PHOTO));

    expect(writes.map(({ url }) => new URL(url).pathname)).toEqual(['/uploads']);
  });

  test('keeps showing what it saves when Private is pressed during the upload', async () => {
    const writes = await startPublicSaveWithPhoto();
    await pressControl('radio', /^Private/);
    await settleRequest(() => writes[0].respond(201, PHOTO));

    expect(screen.getByRole('radio', { name: /^Public/ })).toBeChecked();
    expect(parseBody(writes[1])).toEqual({ visibility: 'public', photoUrl: PHOTO.url });
  });

  test('does not offer to discard a write that is already sent', async () => {
    await openForm('/profile', PROFILE);
    await fillField('Headline', 'Nurse');
    await pressControl('button', 'Save');
    await pressControl('button', 'Close');

    expect(screen.getByText(/^Already being saved/)).toBeOnTheScreen();
    expect(screen.queryByText('Discard')).toBeNull();
  });
});

describe('the résumé form', () => {
  const resume = {
    ...PROFILE,
    email: MEMBER.email,
    summary: '',
    prefRegion: 'seoul',
    prefEmployment: null,
    prefMinSalaryKrw: null,
    prefShift: 'any',
    workHistory: [],
    skills: [],
    qualifications: [],
    savedAt: null,
  };

  test('patches only the edited field', async () => {
    const writes = await openForm('/resume', resume, '/resume/edit');
    await fillField('Minimum salary', '４２，０００，０００');
    await pressControl('button', 'Save');

    expect([writes[0].method, parseBody(writes[0])]).toEqual(['PATCH', { prefMinSalaryKrw: 42_000_000 }]);
  });

  test.each([
    ['3000000000', 'Enter 2,000,000,000 or less'],
    ['40 million', 'Enter a number, in digits'],
  ])('explains the salary "%s"', async (text, expected) => {
    await openForm('/resume', resume, '/resume/edit');
    await fillField('Minimum salary', text);
    await pressControl('button', 'Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('a verified proof', () => {
  function openQualification() {
    return openForm(`/qualifications/${ID}`, {
      id: ID,
      accountId: ID,
      name: 'Nurse licence',
      issuer: 'Health Ministry',
      issuedOn: '2020-02-28',
      proofUrl: PHOTO.url,
      proof: PHOTO,
      verifyStatus: 'verified',
      decisionReason: null,
    });
  }

  test('is kept when the app refuses its replacement', async () => {
    jest.mocked(prepareUpload).mockRejectedValue(new LocalizedError('Too large'));
    const writes = await openQualification();
    await pickPhoto('Replace file');
    await pressControl('button', 'Save');

    expect(writes.map(parseBody)).toEqual([{}]);
  });

  test('is kept when the server refuses its replacement', async () => {
    const writes = await openQualification();
    await pickPhoto('Replace file');
    await pressControl('button', 'Save');
    await settleRequest(() => writes[0].respond(415, { code: 'unsupported_format', reason: 'Refused' }));
    await pressControl('button', 'Remove file');
    await pressControl('button', 'Save');

    expect(parseBody(writes[1])).toEqual({});
  });

  test('is deleted after a confirmation', async () => {
    const writes = await openQualification();
    await pressControl('button', 'Remove file');
    await pressControl('button', 'Remove');
    await pressControl('button', 'Save');

    expect(writes.map(parseBody)).toEqual([{ proofUrl: null }]);
  });

  test('gives way to a preview of the picked photo', async () => {
    await openQualification();
    await pickPhoto('Replace file');

    expect(screen.getByLabelText('Preview of the chosen photo')).toBeOnTheScreen();
  });
});

describe('the position form', () => {
  function openPosition(dates: object) {
    return openForm(`/work-history/${ID}`, {
      id: ID,
      accountId: ID,
      employer: 'Clinic',
      role: 'Nurse',
      ...dates,
    });
  }

  test('clears the end date’s error when the start date is corrected', async () => {
    await openPosition({ startDate: '2021-03-20', endDate: '2021-03-10' });
    await pressControl('button', 'Save');
    const error = screen.getByText('The end date cannot be before the start date');
    await pickDate('Start date', '2021-03-02');

    expect(error).not.toBeOnTheScreen();
  });

  test('gives a current position an end date', async () => {
    const writes = await openPosition({ startDate: '2021-03-20', endDate: null });
    jest.setSystemTime(new Date('2027-01-08T03:00:00Z'));
    await pressControl('switch', 'I work here now');
    await pickDate('End date', '2027-01-07');
    await pressControl('button', 'Save');

    expect(writes.map(parseBody)).toEqual([{ endDate: '2027-01-07' }]);
  });

  test('pages its calendar from March 31 to a date in January', async () => {
    const writes = await openPosition({ startDate: '2021-03-31', endDate: null });
    await pressControl('button', /^Start date/);
    await pressControl('button', 'Previous month');
    await pressControl('button', 'Previous month');
    await pressControl('button', getDayName('2021-01-11'));
    await pressControl('button', 'Save');

    expect(writes.map(parseBody)).toEqual([{ startDate: '2021-01-11' }]);
  });

  test('offers no start date in the future', async () => {
    await openPosition({ startDate: '2999-03-20', endDate: null });
    await pressControl('button', /^Start date/);

    expect(screen.getByRole('button', { name: getDayName('2999-03-02') })).toBeDisabled();
  });
});

describe('an edit after a failed save', () => {
  async function saveNewSkill() {
    const writes = await launchForm({ account: MEMBER, initialUrl: '/skills/new' });
    await fillField('Skill', 'Wound care');
    await pressControl('button', 'Save');
    return writes;
  }

  test('clears a refusal', async () => {
    const [write] = await saveNewSkill();
    await settleRequest(() => write.respond(409, { code: 'duplicate_skill', reason: 'Already added' }));
    const refusal = screen.getByText('Already added');
    await fillField('Skill', 'Laser care');

    expect(refusal).not.toBeOnTheScreen();
  });

  test('keeps Retry after a lost response', async () => {
    const [write] = await saveNewSkill();
    await settleRequest(() => write.fail({ isTimeout: true }));
    await fillField('Skill', 'Laser care');

    expect(screen.getByText('Retry')).toBeOnTheScreen();
  });

  test('is applied on Retry to the entry that a lost response created', async () => {
    const writes = await saveNewSkill();
    const { id } = parseBody(writes[0]);
    await settleRequest(() => writes[0].fail({ isTimeout: false }));
    await fillField('Skill', 'Laser care');
    await pressControl('button', 'Retry');
    await settleRequest(() => writes[1].respond(201, { ...SKILL, id }));

    expect(parseBody(writes[1])).toMatchObject({ id });
    expect(writes[2]).toMatchObject({ method: 'PATCH', url: expect.stringContaining(`/skills/${id}`) });
    expect(parseBody(writes[2])).toEqual({ name: 'Laser care' });
  });
});

test('an entry is deleted after a confirmation, and leaves its list', async () => {
  const responses = { '/skills': { items: [SKILL], nextCursor: null }, [`/skills/${ID}`]: SKILL };
  const writes = await launchForm({ account: MEMBER, initialUrl: '/skills', responses });
  await pressControl('button', SKILL.name);
  await pressControl('button', 'Delete');
  expect(writes).toEqual([]);

  await pressControl('button', 'Delete');
  responses['/skills'] = { items: [], nextCursor: null };
  await settleRequest(() => writes[0].respond(204, ''));

  expect(writes).toMatchObject([{ method: 'DELETE', url: expect.stringContaining(`/skills/${ID}`) }]);
  expect(await screen.findByText('No skills yet')).toBeOnTheScreen();
});
