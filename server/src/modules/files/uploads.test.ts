import { filesApi, MAX_UPLOAD_BYTES } from '@sonbit/contract/files';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, createOrganization, createStaff, type TestUser } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import {
  countMediaFiles,
  createImage,
  createPdfOfSize,
  readTestVideo,
  sendUpload,
} from '../../../test/files';
import { createSidewaysPhoto } from '../../../test/photos';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { attachUpload, runFileTransaction } from './attachments';
import { files } from './tables';

const server = setUpTestServer();
const pdf = createPdfOfSize(100);
let member: TestUser;

beforeEach(async () => {
  member = await createMember(server);
});

async function uploadFile(bytes, name?) {
  return (await sendUpload(member, bytes, name)).json();
}

async function readStoredMetadata({ url }) {
  return sharp((await server.app.inject({ url, headers: member.headers })).rawPayload).metadata();
}

describe('POST /uploads', () => {
  it('accepts exactly 10 MB', async () => {
    expect(await uploadFile(createPdfOfSize(MAX_UPLOAD_BYTES))).toMatchObject({
      mime: 'application/pdf',
      sizeBytes: MAX_UPLOAD_BYTES,
    });
  });

  it('rejects one byte more, and names the limit', async () => {
    const response = await sendUpload(member, createPdfOfSize(MAX_UPLOAD_BYTES + 1));
    expect([response.statusCode, response.json().reason]).toEqual([413, 'A file may be at most 10 MB']);
  });

  it('reads the type from the bytes, not from the name', async () => {
    expect(await uploadFile(await createImage(), 'scan.pdf')).toMatchObject({ mime: 'image/png' });
  });

  it.each([
    ['text', async () => Buffer.from('Not a picture'), '415 unsupported_format'],
    ['an empty file', async () => Buffer.alloc(0), '415 unsupported_format'],
    ['an SVG', async () => Buffer.from('<svg width="1" height="1"/>'), '415 unsupported_format'],
    ['a video', readTestVideo, '415 unsupported_format'],
    ['a truncated picture', async () => (await createImage()).subarray(0, -40), '415 damaged_image'],
  ])('rejects %s named photo.jpg, and stores nothing', async (_, createBytes, expectedOutcome) => {
    expect(getOutcome(await sendUpload(member, await createBytes(), 'photo.jpg'))).toBe(expectedOutcome);
    expect(await countMediaFiles(server)).toBe(0);
  });

  it.each([
    ['composes a decomposed name', '면허증.pdf'.normalize('NFD'), '면허증.pdf'],
    ['decodes a percent-encoded name', encodeURIComponent('면허증.pdf'), '면허증.pdf'],
    ['keeps a literal percent sign', '출석 100% 증명.pdf', '출석 100% 증명.pdf'],
    ['keeps a percent sign before hexadecimal digits', '할인 50%Ab 안내.pdf', '할인 50%Ab 안내.pdf'],
    ['drops control characters', 'a%00b.pdf', 'ab.pdf'],
    ['drops directories', encodeURIComponent('../scans\\license.pdf'), 'license.pdf'],
    ['keeps the extension of a long name', `${'a'.repeat(300)}.pdf`, `${'a'.repeat(196)}.pdf`],
    ['replaces a blank name', ' ', 'file.pdf'],
  ])('%s', async (_, name, expectedName) => {
    expect(await uploadFile(pdf, name)).toMatchObject({ name: expectedName });
  });

  it('needs the documents flag for staff', async () => {
    const organization = await createOrganization(server, { featureFlags: { learning: true } });
    const staff = await createStaff(server, { organization });
    expect(getOutcome(await sendUpload(staff, pdf))).toBe('403 feature_flag');
  });

  it('allows 200 unattached uploads a day', async () => {
    const row = {
      name: 'a.pdf',
      mime: 'application/pdf',
      sizeBytes: 1,
      uploaderId: member.account.id,
      isAttached: false,
      createdAt: server.clock.now(),
    };
    await server.context.db.insert(files).values(Array(200).fill(row));
    expect(getOutcome(await sendUpload(member, pdf))).toBe('429 too_many_uploads');
    server.clock.advanceTime({ days: 1 });
    expect(getOutcome(await sendUpload(member, pdf))).toBe('201');
  });
});

describe('an uploaded picture', () => {
  function createLargeJpeg(width, height) {
    return sharp(Buffer.alloc(width * height), { raw: { width, height, channels: 1 } })
      .toColourspace('b-w')
      .jpeg({ optimiseCoding: false })
      .toBuffer();
  }

  it('is turned upright and scaled to 1600 px', async () => {
    const file = await uploadFile(await createSidewaysPhoto({ width: 2000, height: 500 }));
    expect(await readStoredMetadata(file)).toMatchObject({ width: 400, height: 1600, size: file.sizeBytes });
  });

  it('loses its GPS position and other metadata', async () => {
    const photo = await createSidewaysPhoto({ width: 2000, height: 500 });
    expect(await sharp(photo).metadata()).toHaveProperty('exif');
    expect(await readStoredMetadata(await uploadFile(photo))).not.toHaveProperty('exif');
  });

  it('is never enlarged', async () => {
    const file = await uploadFile(await createImage({ width: 40, height: 30 }));
    expect(await readStoredMetadata(file)).toMatchObject({ format: 'png', width: 40, height: 30 });
  });

  it.each([
    [10_000, 5000, '201'],
    [10_000, 5001, '413 too_many_pixels'],
  ])('of %i × %i pixels gets %s', async (width, height, expectedOutcome) => {
    expect(getOutcome(await sendUpload(member, await createLargeJpeg(width, height)))).toBe(expectedOutcome);
  });
});

describe('DELETE /uploads/:id', () => {
  it('removes the bytes', async () => {
    const { id } = await uploadFile(pdf);
    await member.call(filesApi.discardUpload, { params: { id } });
    expect(await countMediaFiles(server)).toBe(0);
  });

  it('does not find another account’s upload', async () => {
    const { id } = await uploadFile(pdf);
    const otherMember = await createMember(server);
    expect(getOutcome(await otherMember.send(filesApi.discardUpload, { params: { id } }))).toBe(
      '404 not_found',
    );
  });

  it('does not find an attached upload', async () => {
    const { id, url } = await uploadFile(pdf);
    await attachUpload(server.context.db, member.account.id, url);
    expect(getOutcome(await member.send(filesApi.discardUpload, { params: { id } }))).toBe('404 not_found');
  });
});

describe('attachUpload', () => {
  it('rejects another account’s upload', async () => {
    const { url } = await uploadFile(pdf);
    const { account } = await createMember(server);
    await expect(attachUpload(server.context.db, account.id, url)).rejects.toMatchObject({
      code: 'upload_not_found',
    });
  });

  it('rejects an upload that is already attached', async () => {
    const { url } = await uploadFile(pdf);
    await attachUpload(server.context.db, member.account.id, url);
    await expect(attachUpload(server.context.db, member.account.id, url)).rejects.toMatchObject({
      code: 'upload_not_found',
    });
  });
});

describe('runFileTransaction', () => {
  it('removes the bytes after a commit', async () => {
    const { id } = await uploadFile(pdf);
    await runFileTransaction(server.context, async (_, deleteFile) => deleteFile(id));
    expect(await countMediaFiles(server)).toBe(0);
  });

  it('keeps the bytes after a rollback', async () => {
    const { id } = await uploadFile(pdf);
    const transaction = runFileTransaction(server.context, async (_, deleteFile) => {
      deleteFile(id);
      throw new Error('Rolled back');
    });
    await expect(transaction).rejects.toThrow('Rolled back');
    expect(await countMediaFiles(server)).toBe(1);
  });
});
