// A real SMTP server on loopback. It refuses any address that starts with "nobody".
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { pause } from './waiting.js';

const refusal = (responseCode, message) => Object.assign(new Error(message), { responseCode });

export async function startMailServer() {
  const mail = { messages: [], down: false, delayMs: 0 };
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onConnect: (_session, done) => done(mail.down ? refusal(421, 'Try later') : null),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('nobody') ? refusal(550, 'No such user') : null),
    async onData(stream, { envelope }, done) {
      const message = await simpleParser(stream);
      await pause(mail.delayMs);
      mail.messages.push({ ...message, recipients: envelope.rcptTo.map(({ address }) => address) });
      done();
    },
  });
  smtp.on('error', () => {});
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  return Object.assign(mail, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    to: (address) => mail.messages.filter(({ recipients }) => recipients.includes(address)),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
