import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { getBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { prepareUpload } from '@/features/files/upload/prepare-upload';
import { fillField, launchForm, parseBody, pickDate, pressControl } from './forms';
import { flushUpdates, ID, STAFF } from './launch-app';

jest.mock('expo-brightness', () => ({ getBrightnessAsync: jest.fn(), setBrightnessAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('@/features/files/upload/pick-file', () => ({ pickFile: async () => ({}) }));
jest.mock('@/features/files/upload/prepare-upload', () => ({ prepareUpload: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-10T10:00:00+09:00') });
  onlineManager.setOnline(true);
});

function openScreen(initialUrl: string, responses = {}) {
  return launchForm({ account: STAFF, initialUrl, responses });
}

describe('Records', () => {
  function buildPage(records: object[]) {
    const items = records.map((fields, index) => ({ id: ID.slice(0, -1) + index, accountId: ID, ...fields }));
    return { items, nextCursor: null };
  }

  test('keeps its segment while another tab is open', async () => {
    await openScreen('/records');
    await pressControl('radio', 'Missions');
    await pressControl('tab', 'Me');
    await pressControl('tab', 'Records');

    expect(screen.getByRole('radio', { name: 'Missions' })).toBeChecked();
  });

  test('marks a mission overdue only after its due date', async () => {
    const missions = ['2027-03-09', '2027-03-10'].map((due) => ({
      title: 'Count stock',
      status: 'open',
      due,
    }));
    await openScreen('/records?segment=missions', { '/missions': buildPage(missions) });

    expect(screen.getAllByRole('button', { name: 'Mark done' })).toHaveLength(2);
    expect(screen.getAllByText('Overdue')).toHaveLength(1);
  });

  test('shows the rating of feedback', async () => {
    const feedback = { rating: 3, comment: '', date: '2027-03-09' };
    await openScreen('/records?segment=feedback', { '/feedback': buildPage([feedback]) });

    expect(screen.getByRole('img', { name: '3 out of 5 stars' })).toBeOnTheScreen();
  });
});

describe('the staff card', () => {
  const ORIGINAL_BRIGHTNESS = 0.3;
  const card = {
    accountId: ID,
    displayName: STAFF.displayName,
    organizationCode: 'clinic',
    organizationName: STAFF.organizationName,
    staffNumber: '0173',
    role: null,
    photoUrl: null,
    validUntil: '2027-03-10',
  };

  beforeEach(() => {
    jest.mocked(getBrightnessAsync).mockResolvedValue(ORIGINAL_BRIGHTNESS);
  });

  test('raises the brightness until it is closed', async () => {
    await openScreen('/work', { '/staff-card': card });
    await pressControl('button', /Show my staff ID card/);
    expect(setBrightnessAsync).toHaveBeenLastCalledWith(1);

    await pressControl('button', 'Close');
    expect(setBrightnessAsync).toHaveBeenLastCalledWith(ORIGINAL_BRIGHTNESS);
  });

  test('expires while offline, and then shows no QR code', async () => {
    await openScreen('/staff-card', { '/staff-card': card });
    const qrCode = screen.getByRole('img', { name: 'QR code of your staff number' });
    act(() => onlineManager.setOnline(false));

    jest.setSystemTime(new Date('2027-03-11T00:00:00+09:00'));
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText('Expired')).toBeOnTheScreen();
    expect(qrCode).not.toBeOnTheScreen();
  });
});

describe('the document form', () => {
  const file = { id: ID, url: `/files/${ID}`, name: 'Contract.jpg', mime: 'image/jpeg', sizeBytes: 1024 };

  async function pickPhoto() {
    jest
      .mocked(prepareUpload)
      .mockResolvedValue({ ...file, uri: 'file:///Contract.jpg', form: new FormData() });
    await pressControl('button', 'Choose a file');
    await pressControl('button', 'Choose from photos');
  }

  test('keeps a typed title when a file is chosen', async () => {
    await openScreen('/documents/new');
    await fillField('Title', 'Employment terms');
    await pickPhoto();

    expect(screen.getByRole('button', { name: 'Remove file' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Employment terms');
  });

  test('says that an edit made after a lost response was not applied', async () => {
    const writes = await openScreen('/documents/new');
    await pickPhoto();
    await pressControl('button', 'Upload');
    writes[0].respond(201, file);
    await flushUpdates();
    writes[1].fail({ isTimeout: false });
    await flushUpdates();
    const storedDocument = {
      ...file,
      ...parseBody(writes[1]),
      accountId: ID,
      uploadedAt: STAFF.createdAt,
      file,
    };

    await fillField('Title', 'Employment terms');
    await pressControl('button', 'Retry');
    writes[2].respond(201, storedDocument);
    await flushUpdates();

    expect(parseBody(writes[2])).toEqual({
      id: storedDocument.id,
      title: 'Employment terms',
      fileUrl: file.url,
    });
    expect(screen.getByText(/^Your document had already arrived/)).toBeOnTheScreen();
  });
});

test('the End calendar of a leave request disables every day of the month before Start', async () => {
  await openScreen('/leave-requests/new');
  await pickDate('Start', '2027-03-15');
  await pressControl('button', /^End: /);
  await pressControl('button', 'Previous month');

  expect(screen.getAllByRole('button', { name: /February/, disabled: true })).toHaveLength(28);
});
