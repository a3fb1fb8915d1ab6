import * as z from 'zod';

/** An error whose message is built from fixed text and codes, and is therefore safe to log. */
export class LoggableError extends Error {}

/** Matches codes such as `ECONNRESET` and `invalidValue`; anything else becomes `undefined`. */
export const errorCodeSchema = z
  .string()
  .regex(/^[A-Za-z_-]{1,64}$/)
  .optional()
  .catch(undefined);

const errorSchema = z.object({
  name: errorCodeSchema,
  code: errorCodeSchema,
  type: errorCodeSchema,
});

/** Omits the message and stack of a library's error, which can contain the purchase token. */
export function describeError(error: unknown): string {
  if (error instanceof LoggableError) return error.message;
  const { name = 'Error', type, code = type } = errorSchema.safeParse(error).data ?? {};
  return code ? `${name} ${code}` : name;
}
