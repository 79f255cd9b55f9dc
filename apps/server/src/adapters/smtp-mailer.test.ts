import { expect, it } from 'vitest';

import { REFUSED_ADDRESS, startFakeSmtpServer } from '../../test/fake-smtp-server';
import { startTestServer } from '../../test/test-server';
import { createSignInHelpers } from '../../test/test-sign-in';
import { createSmtpMailer } from './smtp-mailer';

const SENDER = 'Semt <merhaba@semt.test>';

const smtpServer = await startFakeSmtpServer();
const { guest } = await startTestServer({ mailer: createSmtpMailer(smtpServer.url, SENDER) });
const { requestSignInMail, verifyToken } = createSignInHelpers({ guest, mailer: smtpServer });

it('signs in with the link that the SMTP server received', async () => {
  const { token } = await requestSignInMail('gezgin@semt.test');

  expect(await verifyToken(token)).toMatchObject({ status: 200, body: { user: { email: 'gezgin@semt.test' } } });
});

it('delivers the sender, and Turkish text in both parts', async () => {
  await guest.post('/auth/magic-link').set('Accept-Language', 'tr').send({ email: 'gezgin@semt.test' });

  expect(smtpServer.listMails('gezgin@semt.test')[0]).toMatchObject({
    from: { value: [{ name: 'Semt', address: 'merhaba@semt.test' }] },
    subject: 'Semt giriş bağlantın',
    text: expect.stringContaining('İstanbul seni bekliyor'),
    html: expect.stringContaining('İstanbul seni bekliyor</h1>'),
  });
});

it('answers mail_unavailable when the SMTP server refuses the message', async () => {
  const response = await guest.post('/auth/magic-link').send({ email: REFUSED_ADDRESS });

  expect(response).toBeApiError(503, 'mail_unavailable');
});
