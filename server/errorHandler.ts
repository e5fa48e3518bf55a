import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import {
  STATUS_BY_ERROR_CODE,
  type ErrorResponse,
} from '../src/sharing/models/apiContract';
import { ApiError } from './ApiError';

function toErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
): ErrorResponse {
  if (error instanceof ApiError) {
    return { error: error.errorCode, message: error.message };
  }
  if (error.validationContext === 'params') {
    return {
      error: 'notFound',
      message: 'The code or id in the path is malformed',
    };
  }
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    return {
      error: 'invalidRequest',
      message: `${error.validationContext}${instancePath}: ${message}`,
    };
  }
  if (error.statusCode === STATUS_BY_ERROR_CODE.tooLarge) {
    return {
      error: 'tooLarge',
      message: `The body exceeds ${request.routeOptions.bodyLimit} bytes`,
    };
  }
  if (error.statusCode === STATUS_BY_ERROR_CODE.unsupportedMediaType) {
    return { error: 'unsupportedMediaType', message: error.message };
  }
  if (error.statusCode && error.statusCode < 500) {
    return { error: 'invalidRequest', message: error.message };
  }
  // The message of a failed query contains its bound parameters.
  return { error: 'internalError', message: 'Internal server error' };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const response = toErrorResponse(error, request);
  const statusCode = STATUS_BY_ERROR_CODE[response.error];
  if (statusCode >= 500) {
    request.log.error({ err: error }, response.message);
  }
  reply.code(statusCode).send(response);
}
