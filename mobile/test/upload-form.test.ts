import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { fillField, launchForm, parseBody, pressControl, settleRequest } from './forms';
import { ID, MEMBER } from './launch-app';
import type { NativeRequest } from './network';

jest.mock('@/features/files/upload/pick-file', () => ({
  pickFile: async () => ({ uri: 'file:///licence.jpg', name: 'licence.jpg', mime: 'image/jpeg' }),
}));
jest.mock('@/features/files/upload/prepare-upload', () => ({
  prepareUpload: async (file) => ({ ...file, sizeBytes: 1024, form: new FormData() }),
}));

const QUALIFICATION_PATH = `/qualifications/${ID}`;
const QUALIFICATION = {
  id: ID,
  accountId: ID,
  name: 'Nurse licence',
  issuer: 'Health Ministry',
  issuedOn: '2020-02-28',
  proofUrl: null,
  proof: null,
  verifyStatus: 'unverified',
  decisionReason: null,
};
const UPLOAD = { id: ID, url: `/files/${ID}`, name: 'licence.jpg', mime: 'image/jpeg', sizeBytes: 1024 };
const EDITED_NAME = 'Midwife licence';

/** Opens a saved qualification, edits its name and picks a proof. */
async function fillForm() {
  const writes = await launchForm({
    account: MEMBER,
    initialUrl: QUALIFICATION_PATH,
    responses: { [QUALIFICATION_PATH]: QUALIFICATION },
  });
  await fillField('Qualification', EDITED_NAME);
  await pressControl('button', 'Choose a file');
  await pressControl('button', 'Choose from photos');
  return writes;
}

async function submitForm() {
  const writes = await fillForm();
  await pressControl('button', 'Save');
  return writes;
}

function describeRequest({ method, url }: NativeRequest) {
  return `${method} ${new URL(url).pathname}`;
}

afterEach(() => act(() => onlineManager.setOnline(true)));

test('an upload in progress shows a progress bar and cannot be removed', async () => {
  await submitForm();

  expect(screen.getByLabelText('Uploading')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove file' })).toBeDisabled();
});

test('a 415 response shows its reason and keeps the form filled', async () => {
  const writes = await submitForm();

  await settleRequest(() => writes[0].respond(415, { code: 'unsupported_format', reason: 'Wrong format' }));

  expect(screen.getByText('Wrong format')).toBeOnTheScreen();
  expect(screen.getByLabelText('Qualification')).toHaveDisplayValue(EDITED_NAME);
});

test('a form that is rejected after its upload discards the upload and stays filled', async () => {
  const writes = await submitForm();
  await settleRequest(() => writes[0].respond(201, UPLOAD));

  await settleRequest(() => writes[1].respond(404, { code: 'not_found', reason: 'Not found' }));
  await settleRequest(() => writes[2].respond(204, null));

  expect(describeRequest(writes[2])).toBe(`DELETE /uploads/${UPLOAD.id}`);
  expect(screen.getByText('Not found')).toBeOnTheScreen();
  expect(screen.getByLabelText('Qualification')).toHaveDisplayValue(EDITED_NAME);
});

test('a retry after a lost response does not upload the file again', async () => {
  const writes = await submitForm();
  await settleRequest(() => writes[0].respond(201, UPLOAD));
  await settleRequest(() => writes[1].fail({ isTimeout: false }));

  await pressControl('button', 'Retry');

  expect(writes.map(describeRequest)).toEqual([
    'POST /uploads',
    `PATCH ${QUALIFICATION_PATH}`,
    `PATCH ${QUALIFICATION_PATH}`,
  ]);
  expect(parseBody(writes[2])).toEqual({ name: EDITED_NAME, proofUrl: UPLOAD.url });
});

test('an upload is blocked offline', async () => {
  const writes = await fillForm();
  act(() => onlineManager.setOnline(false));

  await pressControl('button', 'Save');

  expect(screen.getByText("You're offline. Connect and try again.")).toBeOnTheScreen();
  expect(writes).toEqual([]);
});
