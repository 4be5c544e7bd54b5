import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { PDFDocument } from '@cantoo/pdf-lib';
import { filesApi } from '@sonbit/contract/files';
import type { LightMyRequestResponse } from 'fastify';
import sharp from 'sharp';
import type { ApiClient } from './api-client';
import type { TestServer } from './test-server';

export const TEST_VIDEO_DURATION_SEC = 200;

export function readTestVideo(): Promise<Buffer> {
  return readFile(new URL('fixtures/video.mp4', import.meta.url));
}

/** Page N holds the text "Test page N". */
export async function createPdf(
  pageCount = 1,
  { password, isLandscape }: { password?: string; isLandscape?: boolean } = {},
): Promise<Buffer> {
  const document = await PDFDocument.create();
  const [width, height] = isLandscape ? [842, 595] : [595, 842];
  for (let number = 1; number <= pageCount; number++)
    document.addPage([width, height]).drawText(`Test page ${number}`, { x: 60, y: height - 82 });
  if (password) document.encrypt({ userPassword: password, ownerPassword: password });
  return Buffer.from(await document.save());
}

/** Bytes that are detected as a PDF, of exactly `sizeBytes`. */
export function createPdfOfSize(sizeBytes: number): Buffer {
  return Buffer.concat([Buffer.from('%PDF-1.7\n')], sizeBytes);
}

export function createImage({ width = 40, height = 30 } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
}

export function sendUpload(
  client: ApiClient,
  bytes: Uint8Array,
  name = 'upload',
): Promise<LightMyRequestResponse> {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(bytes)]), name);
  return client.send(filesApi.uploadFile, { body });
}

async function listMediaPaths({ context }: TestServer): Promise<string[]> {
  if (!existsSync(context.settings.MEDIA_DIR)) return [];
  const entries = await readdir(context.settings.MEDIA_DIR, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}

export async function countMediaFiles(server: TestServer): Promise<number> {
  return (await listMediaPaths(server)).length;
}

export async function listMediaFileSizes(server: TestServer): Promise<number[]> {
  const paths = await listMediaPaths(server);
  return Promise.all(paths.map(async (path) => (await stat(path)).size));
}

export async function getDownloadStatus(
  server: TestServer,
  { headers }: ApiClient,
  url: string,
): Promise<number> {
  return (await server.app.inject({ url, headers })).statusCode;
}

/** Returns the URL that attaches the upload. */
export async function uploadFile(client: ApiClient, bytes: Uint8Array, name?: string): Promise<string> {
  const response = await sendUpload(client, bytes, name);
  if (response.statusCode !== 201)
    throw new Error(`POST /uploads returned ${response.statusCode}: ${response.body}`);
  return response.json().url;
}
