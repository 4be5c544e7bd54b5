import * as z from 'zod';
import { idParamsSchema, idSchema, noContentSchema } from './common';
import { timestampSchema } from './dates';
import { defineEndpoint } from './endpoint';
import type { LocalizedText } from './locale';

export const MAX_UPLOAD_BYTES = 10 * 1024 ** 2;
/** The limit for an imported PDF or image, and so the largest file that the app downloads. */
export const MAX_DOCUMENT_MEGABYTES = 50;
export const MAX_IMAGE_DIMENSION = 1600;

export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png'] as const;
export const UPLOAD_MIME_TYPES = [...IMAGE_MIME_TYPES, 'application/pdf'] as const;
export const FILE_MIME_TYPES = [...UPLOAD_MIME_TYPES, 'video/mp4'] as const;
export type FileMimeType = (typeof FILE_MIME_TYPES)[number];

export const FILE_FORMAT_NAMES: Record<FileMimeType, string> = {
  'image/jpeg': 'JPG',
  'image/png': 'PNG',
  'application/pdf': 'PDF',
  'video/mp4': 'MP4',
};

/** The app shows these before sending, and the server returns them with 413 and 415. */
export const UPLOAD_MESSAGES = {
  tooLarge: {
    en: 'A file may be at most 10 MB',
    ko: '파일은 최대 10MB까지 올릴 수 있어요',
    ja: 'ファイルは10MBまでです',
    'zh-Hans': '文件不能超过 10 MB',
    'zh-Hant': '檔案不可超過 10 MB',
  },
  unsupportedFormat: {
    en: 'Only JPG, PNG and PDF files are accepted',
    ko: 'JPG, PNG, PDF 파일만 올릴 수 있어요',
    ja: 'JPG、PNG、PDFのみアップロードできます',
    'zh-Hans': '仅支持 JPG、PNG 和 PDF 文件',
    'zh-Hant': '僅支援 JPG、PNG 和 PDF 檔案',
  },
} satisfies Record<string, LocalizedText>;

export const fileDetailsSchema = z.object({
  id: idSchema,
  url: z.string(),
  name: z.string(),
  mime: z.enum(FILE_MIME_TYPES),
  sizeBytes: z.int(),
});
export type FileDetails = z.infer<typeof fileDetailsSchema>;

/** The `url` that `POST /uploads` returned. */
export const uploadUrlSchema = z.string().min(1).max(2000);

const signedUrlSchema = z.object({ url: z.string(), expiresAt: timestampSchema });
export type SignedUrl = z.infer<typeof signedUrlSchema>;

export function getFilePath(fileId: string): string {
  return `/files/${fileId}`;
}

export function parseFileId(url: string): string | undefined {
  return idSchema.safeParse(url.match(/\/files\/([^/?]+)(\?|$)/)?.[1]).data;
}

export const filesApi = {
  uploadFile: defineEndpoint({
    method: 'POST',
    path: '/uploads',
    summary: 'Store a JPG, PNG or PDF of up to 10 MB, sent in the multipart field "file"',
    access: 'uploads',
    response: fileDetailsSchema,
    status: 201,
  }),
  discardUpload: defineEndpoint({
    method: 'DELETE',
    path: '/uploads/:id',
    summary: 'Delete an upload that is not attached to anything',
    access: 'uploads',
    params: idParamsSchema,
    response: noContentSchema,
  }),
  getFileDetails: defineEndpoint({
    method: 'GET',
    path: '/files/:id/details',
    summary: 'Read a file’s name, type and size',
    access: 'account',
    params: idParamsSchema,
    response: fileDetailsSchema,
  }),
  createSignedUrl: defineEndpoint({
    method: 'POST',
    path: '/files/:id/signed-url',
    summary: 'Create a short-lived URL for a player that cannot send headers',
    access: 'account',
    params: idParamsSchema,
    response: signedUrlSchema,
  }),
};
