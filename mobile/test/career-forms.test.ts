import { act, screen } from '@testing-library/react-native';
import { prepareUpload } from '@/features/files/upload/prepare-upload';
import { LocalizedError } from '@/lib/error-message';
import { fillField, getDayName, launchForm, parseBody, pickDate, pressControl } from './forms';
import { flushUpdates, ID, MEMBER } from './launch-app';

jest.mock('@/features/files/upload/pick-file', () => ({ pickFile: async () => ({}) }));
jest.mock('@/features/files/upload/prepare-upload', () => ({ prepareUpload: jest.fn() }));

const PHOTO = { id: ID, url: `/files/${ID}`, name: 'licence.jpg', mime: 'image/jpeg', sizeBytes: 1024 };
const PROFILE = { accountId: ID, displayName: 'Mina', photoUrl: null, headline: '', visibility: 'private' };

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

async function settleRequest(settle: () => void) {
  act(settle);
  await flushUpdates();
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
    return writes[0];
  }

  test('clears a refusal', async () => {
    const write = await saveNewSkill();
    await settleRequest(() => write.respond(409, { code: 'duplicate_skill', reason: 'Already added' }));
    const refusal = screen.getByText('Already added');
    await fillField('Skill', 'Laser care');

    expect(refusal).not.toBeOnTheScreen();
  });

  test('keeps Retry after a lost response', async () => {
    const write = await saveNewSkill();
    await settleRequest(() => write.fail({ isTimeout: true }));
    await fillField('Skill', 'Laser care');

    expect(screen.getByText('Retry')).toBeOnTheScreen();
  });
});
