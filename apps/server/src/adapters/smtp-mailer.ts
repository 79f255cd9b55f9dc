import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { LOOPBACK_HOSTS } from '../environment';
import type { Mailer } from './mailer';

export const smtpEnvironmentSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must have the form smtp://USER:PASSWORD@HOST:PORT' }),
  MAIL_FROM: z.string().includes('@', { error: 'must have the form Semt <ADDRESS>' }).optional(),
});

// A sign-in request waits for the mail server, and the app abandons a request after 15 seconds.
const TIMEOUT_MS = 5_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(url).hostname),
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 2 * TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from, headers: { 'Auto-Submitted': 'auto-generated' } });
    },
  };
}
