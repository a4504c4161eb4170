import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Something that would have left the building. */
export interface Caught {
  channel: 'mail' | 'sms' | 'fax';
  to: string;
  subject: string;
  text: string;
  html?: string;
  pdf?: Uint8Array;
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** A real SMTP server on loopback that keeps what it is sent. It refuses any address under `.invalid`. */
export async function startMailbox(port = 0) {
  const caught: Caught[] = [];
  const refused = new Set<string>();

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      const isRefused = refused.has(address) || address.endsWith('.invalid');
      done(isRefused ? Object.assign(new Error('No such user'), { responseCode: 550 }) : undefined);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo)
          caught.push({ channel: 'mail', to: address, subject, text, html: html || undefined });
        done();
      }, done);
    },
  });
  // A sender that is killed in mid-message is not the mailbox's problem.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    caught,
    /** Addresses to refuse with 550. */
    refused,
    close: () => new Promise<void>((done) => smtp.close(done)),
  };
}
