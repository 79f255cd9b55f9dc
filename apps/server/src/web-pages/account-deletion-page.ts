import { emailSchema, ERROR_STATUS_BY_CODE, verifyCodeBodySchema, type ErrorCode } from '@semt/domain';
import { z } from 'zod';

import { deleteAccountWithCode, sendDeletionMail } from '../features/account-deletion/account-deletion.service';
import { html } from '../html';
import { ApiError } from '../http/api-error';
import { parseInput } from '../http/validation';
import { renderCodeForm, renderEmailForm } from './account-deletion-forms';
import { DELETION_TEXTS } from './account-deletion-texts';
import type { PageContext, WebPage } from './page';

const formSchema = z.object({ email: z.string(), verificationCode: z.string().optional() }).catch({ email: '' });
type DeletionForm = z.infer<typeof formSchema>;

/** Shows the form again for an error whose code is in `errorTexts`, and rethrows any other error. */
function renderFormError(
  error: unknown,
  errorTexts: Partial<Record<ErrorCode, string>>,
  renderForm: (errorText?: string) => WebPage,
): WebPage {
  if (error instanceof ApiError && error.code in errorTexts) {
    return { ...renderForm(errorTexts[error.code]), status: ERROR_STATUS_BY_CODE[error.code] };
  }
  throw error;
}

async function submitEmail({ dependencies, request, locale }: PageContext, form: DeletionForm): Promise<WebPage> {
  try {
    const email = parseInput(emailSchema, form.email, 'email');
    await sendDeletionMail(dependencies, email, locale, request.ip ?? '');
    return renderCodeForm(locale, email);
  } catch (error) {
    const { invalidEmail, rateLimited, mailUnavailable } = DELETION_TEXTS[locale].errors;
    const errorTexts = { invalid_value: invalidEmail, rate_limited: rateLimited, mail_unavailable: mailUnavailable };
    return renderFormError(error, errorTexts, (errorText) => renderEmailForm(locale, form.email, errorText));
  }
}

async function submitCode({ dependencies, locale }: PageContext, form: DeletionForm): Promise<WebPage> {
  const texts = DELETION_TEXTS[locale];
  try {
    const isDeleted = await deleteAccountWithCode(dependencies, parseInput(verifyCodeBodySchema, form, 'body'));
    return isDeleted
      ? { title: texts.deletedTitle, content: html`<p>${texts.deletedText}</p>` }
      : { title: texts.noAccountTitle, content: html`<p>${texts.noAccountText}</p>` };
  } catch (error) {
    const errorTexts = { invalid_value: texts.errors.invalidCode, sign_in_code_invalid: texts.errors.invalidCode };
    return renderFormError(error, errorTexts, (errorText) => renderCodeForm(locale, form.email, errorText));
  }
}

export function renderDeletionPage({ locale }: PageContext): WebPage {
  return renderEmailForm(locale, '');
}

export function submitDeletionForm(context: PageContext): Promise<WebPage> {
  const form = formSchema.parse(context.request.body);
  return form.verificationCode === undefined ? submitEmail(context, form) : submitCode(context, form);
}
