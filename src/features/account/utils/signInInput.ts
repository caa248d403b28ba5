import { z } from 'zod';
import { t } from '../../../i18n';
import { ApiError } from '../../../shared/api/ApiError';

export const CODE_DIGIT_COUNT = 6;

/** Catches typing errors without a request. The server has the full rule. */
export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, t('account.signIn.emailInvalid')),
});

/**
 * The digits in the input's `text`. A whole code pasted after `previousCode` replaces it, and may
 * have words around it. Null when the text has too many digits and no group of six.
 */
export function parseCode(text: string, previousCode: string): string | null {
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const codeText = /\b\d{3}[\s-]?\d{3}\b/.exec(appendedText)?.[0] ?? text;
  const digits = codeText.normalize('NFKC').replace(/\D/g, '');
  return digits.length <= CODE_DIGIT_COUNT ? digits : null;
}

export function getFieldMessage(error: unknown, field: 'email' | 'code'): string | undefined {
  return error instanceof ApiError ? error.body.fieldErrors[field] : undefined;
}
