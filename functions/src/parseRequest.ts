import type { Request } from 'firebase-functions/https';
import { verifyRequestSchema, type VerifyRequest } from './contract';

const MAX_BODY_BYTES = 32 * 1024;

type ParsedRequest =
  | { isValid: true; request: VerifyRequest }
  | { isValid: false; httpStatus: number; field: string; message: string };

function rejectField(httpStatus: number, field: string, description: string): ParsedRequest {
  return { isValid: false, httpStatus, field, message: `${field}: ${description}` };
}

export function parseRequest(httpRequest: Request): ParsedRequest {
  if (httpRequest.method !== 'POST') return rejectField(405, 'method', 'Expected POST');
  // For a request without a body, is() returns null and rawBody is undefined.
  if (httpRequest.is('application/json') === false) {
    return rejectField(415, 'content-type', 'Expected application/json');
  }
  if (!httpRequest.rawBody?.length) return rejectField(400, 'body', 'Expected a JSON object');
  if (httpRequest.rawBody.length > MAX_BODY_BYTES) {
    return rejectField(413, 'body', `Expected at most ${MAX_BODY_BYTES} bytes`);
  }

  const { data, error } = verifyRequestSchema.safeParse(httpRequest.body);
  if (data) return { isValid: true, request: data };
  const [issue] = error.issues;
  const field = issue?.code === 'unrecognized_keys' ? issue.keys[0] : issue?.path[0];
  return rejectField(400, String(field ?? 'body'), (issue ?? error).message);
}
