import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ApiError } from '../utils/errors.js';
import { convertServiceError } from '../utils/service-errors.js';

const CODES_BY_STATUS: Record<number, string> = {
  403: 'forbidden',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function convertRequestError(error: FastifyError): ApiError {
  const { statusCode = 500, message } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.map((issue) => ({ path: issue.instancePath, message: issue.message }));
    return new ApiError(400, 'validation_failed', message, { issues });
  }
  if (statusCode < 500 && !(error instanceof ApiError)) {
    return new ApiError(statusCode, CODES_BY_STATUS[statusCode] ?? 'bad_request', message);
  }
  return convertServiceError(error);
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = convertRequestError(error);
  if (apiError.statusCode >= 500) {
    request.log.error({ err: error, req: request }, 'Request failed');
  }
  void reply.status(apiError.statusCode).send(apiError.toBody());
}

export function registerErrorHandler(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'Route not found');
  });
}
