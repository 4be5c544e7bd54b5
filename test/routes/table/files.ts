import { ANY_ACCOUNT, UPLOADERS } from './callers';

export const FILES_ROUTES = {
  'POST /uploads': UPLOADERS,
  'DELETE /uploads/:id': { ...UPLOADERS, row: 'upload' },
  'GET /files/:id': { ...ANY_ACCOUNT, row: 'proof' },
  'GET /files/:id/details': { ...ANY_ACCOUNT, row: 'proof' },
  'POST /files/:id/signed-url': { ...ANY_ACCOUNT, row: 'proof' },
};
