import multipart from '@fastify/multipart';
import {
  adminApi,
  IMPORT_LIMITS,
  type ImportRefusal,
  type ImportResult,
  importFormSchema,
  importRefusalSchema,
} from '@sonbit/contract/admin';
import type { Account } from '@sonbit/contract/auth';
import type { Locale } from '@sonbit/contract/locale';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AppContext } from '../../context';
import { getLocale } from '../../http/request-headers';
import { addRawRoute } from '../../http/route';
import { toActor } from '../../modules/auth/actor';
import { enqueueUpload } from '../../modules/files/upload-quota';
import { type ImportReport, runImport } from '../services/imports';
import { importErrors } from './errors';
import { ImportForm } from './import-form';

async function importUploadedFiles(
  context: AppContext,
  account: Account,
  { request, isDryRun }: { request: FastifyRequest; isDryRun: boolean },
): Promise<ImportReport> {
  const form = new ImportForm(context);
  try {
    const input = await form.receiveFiles(request);
    return await runImport(context, toActor(account), {
      ...input,
      isDryRun,
      reportProgress: () => undefined,
    });
  } finally {
    await form.removeFiles();
  }
}

function limitMessages(messages: string[]): string[] {
  return messages.slice(0, IMPORT_LIMITS.messageCount);
}

function toRefusal({ errors, warnings }: ImportReport, locale: Locale): ImportRefusal {
  const [firstError = ''] = errors;
  const error = importErrors.create('invalid_import', { errorCount: errors.length, firstError });
  return {
    code: error.code,
    reason: error.getReason(locale),
    errors: limitMessages(errors),
    warnings: limitMessages(warnings),
  };
}

function toResult({ counts, effects, warnings, passwords }: ImportReport, dryRun: boolean): ImportResult {
  return { dryRun, counts, effects, warnings: limitMessages(warnings), passwords };
}

export async function addImportRoute(app: FastifyInstance, context: AppContext): Promise<void> {
  await app.register(multipart);
  addRawRoute(
    app,
    adminApi.runImport,
    async ({ account, query, request }, reply) => {
      const report = await enqueueUpload(account.id, () =>
        importUploadedFiles(context, account, { request, isDryRun: query.dryRun }),
      );
      if (report.errors.length > 0) return reply.code(400).send(toRefusal(report, getLocale(request)));
      return reply.send(toResult(report, query.dryRun));
    },
    { multipartSchema: importFormSchema, refusalSchema: importRefusalSchema },
  );
}
