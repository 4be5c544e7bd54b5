import { adminApi } from '@sonbit/contract/admin';
import type { ReportKind } from '@sonbit/contract/admin-reports';
import type { LightMyRequestResponse } from 'fastify';
import { stringify as stringifyYaml } from 'yaml';
import type { ImportFiles } from './admin';
import type { ApiClient } from './api-client';
import { listAllPages } from './pages';

/** The body of `POST /admin/imports`, with `content` as `import.yaml`. */
export function buildImportForm(content: object, files: ImportFiles = {}): FormData {
  const form = new FormData();
  form.append('import', new Blob([stringifyYaml(content, { aliasDuplicateObjects: false })]), 'import.yaml');
  for (const [name, data] of Object.entries(files)) form.append('files', new Blob([Buffer.from(data)]), name);
  return form;
}

export function sendImport(
  client: ApiClient,
  content: object,
  files?: ImportFiles,
  query?: Record<string, unknown>,
): Promise<LightMyRequestResponse> {
  return client.send(adminApi.runImport, { query, body: buildImportForm(content, files) });
}

/** Returns the rows of every page. */
export function listReportRows(
  client: ApiClient,
  kind: ReportKind,
  query: Record<string, unknown> = {},
): Promise<Record<string, unknown>[]> {
  return listAllPages(client, adminApi.getReport, { params: { kind }, query });
}
