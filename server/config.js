import { parseArgs } from 'node:util';
import addressparser from 'nodemailer/lib/addressparser';
import { readEmail } from '../rules/text/email.js';

export const IN_MEMORY = ':memory:';

export const dataDirOf = (env) => env.DATA_DIR || 'data';

function check(condition, message) {
  if (!condition) throw new Error(message);
}

const hasScheme = (url, ...schemes) => URL.canParse(url) && schemes.includes(new URL(url).protocol);

// A count of proxies, or their addresses. "true" would let any caller name its own address.
function readTrustProxy(setting) {
  if (!setting || setting === 'false') return false;
  const hops = setting === 'true' ? 1 : Number(setting);
  return Number.isInteger(hops) ? (_address, hop) => hop < hops : setting;
}

// No message repeats the address, which holds a password.
function checkSmtpUrl(url) {
  check(/^\s*smtps?:\/\//i.test(url), 'SMTP_URL must start with smtp:// or smtps://.');
  const login = /\/\/(.*)@/s.exec(url)?.[1] ?? '';
  const [reserved] = /[#/?]/.exec(login) ?? [];
  const advice = (character) =>
    `SMTP_URL has a ${character} in its password or user name. Write it as ${encodeURIComponent(character)}.`;
  check(!reserved, advice(reserved));
  check(
    URL.canParse(url) && new URL(url).hostname,
    'SMTP_URL needs a host and a valid port, as in smtps://user:password@mail.example.com:465.',
  );
  // Nodemailer takes a lone % as it is, but then leaves every other character escaped.
  const { username, password } = new URL(url);
  const isGarbled = (text) => /%(?![\da-f]{2})/i.test(text) && /%[\da-f]{2}/i.test(text);
  check(![username, password].some(isGarbled), advice('%'));
}

/** 'open', or the emails that may make an account. */
function readSignup(setting = '') {
  if (setting.trim().toLowerCase() === 'open') return 'open';
  return (setting.match(/[^\s,;]+/g) ?? []).map((entry) => {
    check(
      readEmail(entry),
      `SIGNUP must be open, or a list of emails. "${entry}" is not an email.`,
    );
    return readEmail(entry);
  });
}

/** The server's settings, or an error that names the one at fault. docs/server.md lists them. */
export function readConfig(env, args) {
  const { local = false } = parseArgs({ args, options: { local: { type: 'boolean' } } }).values;
  const port = Number(env.PORT || 8787);
  const nwsUrl = (env.NWS_URL || 'https://api.weather.gov').replace(/\/+$/, '');
  const senders = addressparser(env.MAIL_FROM || 'no-reply@localhost');
  const signup = readSignup(env.SIGNUP);
  const storageLimitGb = Number(env.STORAGE_LIMIT_GB || 50);

  check(
    Number.isInteger(port) && port >= 0 && port <= 65_535,
    'PORT must be a number from 0 to 65535.',
  );
  check(
    local || env.SMTP_URL,
    'Set SMTP_URL so that sign-in codes can be mailed, or pass --local.',
  );
  if (env.SMTP_URL) checkSmtpUrl(env.SMTP_URL);
  check(
    local || env.MAIL_FROM,
    'Set MAIL_FROM to an address that your mail server may send from, such as your own.',
  );
  check(
    senders.length === 1 && senders[0].address?.includes('@'),
    'MAIL_FROM must be one email address.',
  );
  check(hasScheme(nwsUrl, 'http:', 'https:'), 'NWS_URL must start with http:// or https://.');
  check(storageLimitGb > 0, 'STORAGE_LIMIT_GB must be a number above 0.');

  return {
    local,
    signup: local ? 'open' : signup,
    storageLimitGb,
    port,
    host: env.HOST || (local ? '127.0.0.1' : '0.0.0.0'),
    dataDir: dataDirOf(env),
    smtpUrl: env.SMTP_URL || null,
    mailFrom: senders[0],
    nwsUrl,
    trustProxy: readTrustProxy(env.TRUST_PROXY),
    webDir: env.WEB_DIR || null,
  };
}
