import { Hono } from 'hono';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback, type Service } from '../stack/service';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;
const CLOSE_TIMEOUT_MS = 100;

export interface MailMessage {
  recipient: string;
  text: string;
  signInCode: string | null;
}

/** Starts an SMTP server that passes each message to `onMessage` and delivers none. */
export async function startSmtpServer(onMessage: (message: MailMessage) => void): Promise<Service> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData: (stream, session, callback) => {
      simpleParser(stream).then(({ text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          onMessage({ recipient: address, text, signInCode: SIGN_IN_CODE_PATTERN.exec(text)?.[0] ?? null });
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  return {
    url: `smtp://${await listenOnLoopback(smtpServer.server, 0)}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

/** `GET /messages?recipient=` lists the recipient's messages, oldest first. */
export function createMailboxApp(messages: readonly MailMessage[]): Hono {
  return new Hono().get('/messages', (context) =>
    context.json(messages.filter(({ recipient }) => recipient === context.req.query('recipient'))),
  );
}
