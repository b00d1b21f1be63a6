import { STATUS_CODES } from 'node:http';
import { API_HEADER, PROBLEM_TYPE, type ProblemDocument } from '@schooldesk/contract/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isDatabaseAway, isDatabaseBusy, isDiskFull } from '../database/errors';
import { Problem } from '../problem';

const CODES_BY_STATUS: Record<number, string> = { 404: 'not_found', 413: 'too_large', 429: 'throttled' };

export function toProblem(error: FastifyError): Problem {
  if (error instanceof Problem) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.map(({ instancePath, message }) => ({
      field: instancePath.slice(1).replaceAll('/', '.') || 'body',
      message: message ?? 'This is not valid.',
    }));
    // Reversed, so that a field keeps its first message.
    const errors = Object.fromEntries(issues.toReversed().map(({ field, message }) => [field, message]));
    return new Problem(
      400,
      'invalid',
      issues
        .slice(0, 3)
        .map(({ field, message }) => `${field}: ${message}`)
        .join(' '),
      errors,
    );
  }
  if (isDiskFull(error))
    return new Problem(507, 'storage_full', 'The server has run out of disk space. Nothing was saved.');
  if (isDatabaseBusy(error)) return Problem.busy();
  if (isDatabaseAway(error))
    return new Problem(503, 'unavailable', 'The server cannot reach its database. Try again soon.');
  const status = error.statusCode ?? 500;
  if (status >= 500) return new Problem(500, 'internal', 'Something went wrong on the server.');
  return new Problem(status, CODES_BY_STATUS[status] ?? 'invalid', error.message);
}

export function sendProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, detail, errors, current } = toProblem(error);
  if (status >= 500 && !(error instanceof Problem)) request.log.error({ err: error }, 'request failed');
  const document: ProblemDocument = { status, title: STATUS_CODES[status] ?? 'Error', code, detail, errors, current };
  void reply.code(status).header(API_HEADER, '1').type(PROBLEM_TYPE).send(JSON.stringify(document));
}
