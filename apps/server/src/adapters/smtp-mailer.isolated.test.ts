import { createTransport } from 'nodemailer';
import { expect, it, vi } from 'vitest';

import { createSmtpMailer } from './smtp-mailer';

vi.mock('nodemailer', { spy: true });

// Creating a transport opens no connection.
it.each([
  ['smtp://smtp.semt.test:587', true],
  ['smtp://localhost.semt.test', true],
  ['smtp://localhost:1025', false],
  ['smtp://[::1]:1025', false],
])('configures %s with requireTLS=%s', (url, requireTLS) => {
  createSmtpMailer(url, 'Semt <merhaba@semt.test>');

  expect(createTransport).toHaveBeenLastCalledWith(expect.objectContaining({ url, requireTLS }));
});
