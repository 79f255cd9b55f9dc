import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { findFreePort } from '../../server/server-process';
import type { Service } from './service';

export interface MailServer extends Service {
  url: string;
  /** The subject is still MIME-encoded. */
  mails: { to?: string; subject?: string }[];
}

const SUBJECT_HEADER = /^Subject:.*(\r\n[ \t].*)*/m;

function createSmtpServer(mails: MailServer['mails']): SMTPServer {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, callback) {
      const to = envelope.rcptTo[0]?.address;
      mails.push({ to, subject: SUBJECT_HEADER.exec(await text(stream))?.[0] });
      callback();
    },
  });
  // A killed instance resets its connections.
  return server.on('error', () => undefined);
}

export async function createMailServer(): Promise<MailServer> {
  const port = await findFreePort();
  const mails: MailServer['mails'] = [];
  let server: SMTPServer | undefined;
  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    async start() {
      server = createSmtpServer(mails);
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
    stop: () => new Promise((resolve) => (server ? server.close(resolve) : resolve())),
  };
}
