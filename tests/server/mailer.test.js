import nodemailer from 'nodemailer';
import { createMailer, smtpOptions } from '../../server/mailer.js';
import { startMailServer } from '../support/mailServer.js';

const MESSAGE = { to: 'yard@example.com', subject: 'Estimate 1', text: 'Attached.' };
const TRUSTING = '?tls.rejectUnauthorized=false';

let mail;
afterEach(() => mail.stop());

const urlWith = (password) => mail.url.replace('//', `//owner:${encodeURIComponent(password)}@`);

const sendThrough = (smtpUrl) =>
  createMailer({ smtpUrl, mailFrom: { name: '', address: 'estimates@example.com' } })
    .send('owner@example.com', MESSAGE)
    .catch(({ statusCode, fault, message }) => [statusCode, fault, message]);

test('a password goes after STARTTLS, and only to a certificate that is trusted', async () => {
  // smtp-server warns that its own certificate is public, which is what this test wants.
  const warning = jest.spyOn(console, 'error').mockImplementation(() => {});
  mail = await startMailServer({ password: 'p#ss w/rd', startTls: true });
  warning.mockRestore();
  expect(await sendThrough(urlWith('p#ss w/rd'))).toEqual([
    503,
    'mailServer',
    expect.stringContaining('no secure connection'),
  ]);
  expect(mail.logins).toEqual([]);

  expect(await sendThrough(urlWith('p#ss w/rd') + TRUSTING)).toBe(true);
  expect(mail.logins).toEqual([{ password: 'p#ss w/rd', secure: true }]);
  expect((await sendThrough(urlWith('wrong') + TRUSTING))[2]).toContain('user name or password');
});

test('with no STARTTLS on offer, a password is sent only on loopback', async () => {
  mail = await startMailServer({ password: 'secret' });
  // The settings for a distant host, with the address swapped for the server on loopback.
  const asIfAt = (host) =>
    nodemailer
      .createTransport({ ...smtpOptions(`smtp://owner:secret@${host}`), url: urlWith('secret') })
      .sendMail({ ...MESSAGE, from: 'estimates@example.com' });
  for (const host of ['mail.example.com:587', '127.0.0.1.example.com', 'localhost.example.com'])
    await expect(asIfAt(host)).rejects.toMatchObject({ code: 'ETLS' });
  expect((await sendThrough(`${urlWith('secret')}?requireTLS=true`))[2]).toContain(
    'no secure connection',
  );
  expect(mail.logins).toEqual([]);

  expect(await sendThrough(urlWith('secret'))).toBe(true);
});

test.each([
  ['554 5.7.1 <yard@example.com>: Relay access denied', 422, 'mailServer', 'send through it'],
  ['550 5.7.1 Unable to relay', 422, 'mailServer', 'send through it'],
  ['550 5.4.5 Daily user sending quota exceeded', 422, 'mailServer', 'over its sending limit'],
  ['452 4.7.0 Hourly quota reached', 503, 'mailServer', 'over its sending limit'],
  ['552 5.2.2 The email account that you tried to reach is over quota', 422, 'mailServer', 'full'],
  ['553 5.7.1 Sender address rejected', 422, 'mailServer', 'refuses mail from this server'],
  ['450 4.2.0 Greylisted', 503, 'mailServer', 'not taking mail just now'],
  ['550 5.1.1 <quota@example.com>: User unknown', 422, 'address', 'refused this address'],
  ['550 5.1.1 User unknown in relay recipient table', 422, 'address', 'refused this address'],
])('the reply %p gives its real cause', async (reply, status, fault, cause) => {
  mail = Object.assign(await startMailServer(), { reply });
  expect(await sendThrough(mail.url)).toEqual([
    status,
    fault,
    expect.stringContaining(`${cause}: ${reply}`),
  ]);
});

test('a mail server that is not there is not taken for one that may have the message', async () => {
  mail = await startMailServer();
  await mail.stop();
  expect(await sendThrough(mail.url)).toEqual([
    503,
    'mailServer',
    'The mail server cannot be reached.',
  ]);
});
