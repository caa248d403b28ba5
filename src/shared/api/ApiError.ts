import { z } from 'zod';
import { t } from '../../i18n';
import type { ErrorBody } from './types';

/** An error whose message is written for the driver. */
export class UserFacingError extends Error {}

/** The server was unreachable, or did not respond within the timeout. */
export class OfflineError extends UserFacingError {
  constructor() {
    super(t('common.offlineError'));
  }
}

const errorBodySchema: z.ZodType<ErrorBody> = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).default({}),
  legIndex: z.number().nullish(),
});

export function isErrorBody(responseData: unknown): boolean {
  return errorBodySchema.safeParse(responseData).success;
}

/** The server responded with an error status. */
export class ApiError extends UserFacingError {
  readonly status: number;
  readonly body: ErrorBody;

  /** `responseData` may be a proxy's error page instead of an `ErrorBody`. */
  constructor(status: number, responseData: unknown) {
    const body = errorBodySchema.safeParse(responseData).data ?? {
      code: 'unexpected_response',
      message: t('common.unexpectedError'),
      fieldErrors: {},
    };
    const fieldMessages = [...new Set(Object.values(body.fieldErrors))];
    super(fieldMessages.length > 0 ? fieldMessages.join(' ') : body.message);
    this.status = status;
    this.body = body;
  }
}

/** The cause of a failure, in words for the driver. */
export function describeError(error: unknown): string {
  return error instanceof UserFacingError ? error.message : t('common.unexpectedError');
}
