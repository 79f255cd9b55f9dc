import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

export const REFUSED_ADDRESS = 'refused@semt.test';

const PASSWORD = 'p@ss/word';

/** Serves SMTP on loopback until the test file ends. It requires a password, and its refusal quotes the recipient. */
export async function startFakeSmtpServer() {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, callback) =>
      callback(password === PASSWORD ? null : new Error('Wrong password'), { user: username }),
    onRcptTo: ({ address }, _session, callback) =>
      callback(address === REFUSED_ADDRESS ? new Error(`No mailbox for ${address}`) : null),
    onData: async (stream, _session, callback) => {
      mails.unshift(await simpleParser(stream));
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  afterAll(() => new Promise((resolve) => server.close(resolve)));

  return {
    url: `smtp://semt:${encodeURIComponent(PASSWORD)}@127.0.0.1:${listener.address().port}`,
    listMails: (address) => mails.filter((mail) => mail.to.text === address),
  };
}
