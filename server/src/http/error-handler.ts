import type { ErrorResponse } from '@sonbit/contract/common';
import type { Locale } from '@sonbit/contract/locale';
import { describeIssue } from '@sonbit/contract/validation';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { isDeletedAccountError, isTransientDatabaseError } from '../database/errors';
import { ApiError } from './api-error';
import { commonErrors } from './common-errors';
import { getLocale } from './request-headers';

const MAX_REPORTED_ISSUES = 3;

function describeValidationError(error: ZodError, locale: Locale): ErrorResponse {
  const fields = error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => ({ path: issue.path.join('.') || 'body', reason: describeIssue(issue, locale) }));
  const reasons = new Set(fields.map(({ reason }) => reason));
  return { code: 'invalid_request', reason: [...reasons].join('; '), fields };
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    return commonErrors.create('body_too_large', { maximumKb: request.routeOptions.bodyLimit / 1024 });
  }
  if (error.statusCode !== undefined && error.statusCode < 500)
    return commonErrors.create('malformed_request');
  if (isDeletedAccountError(error)) return commonErrors.create('unauthenticated');
  request.log.error({ err: error }, 'request failed');
  return commonErrors.create(isTransientDatabaseError(error) ? 'service_unavailable' : 'internal_error');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const locale = getLocale(request);
  if (error instanceof ZodError && error.validationContext) {
    reply.code(400).send(describeValidationError(error, locale));
    return;
  }
  const apiError = toApiError(error, request);
  reply.code(apiError.status).send({ code: apiError.code, reason: apiError.getReason(locale) });
}
