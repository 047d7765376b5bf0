import { parseArgs } from 'node:util';
import addressparser from 'nodemailer/lib/addressparser';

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

/** The server's settings, or an error that names the one at fault. docs/server.md lists them. */
export function readConfig(env, args) {
  const { local = false } = parseArgs({ args, options: { local: { type: 'boolean' } } }).values;
  const port = Number(env.PORT || 8787);
  const nwsUrl = (env.NWS_URL || 'https://api.weather.gov').replace(/\/+$/, '');
  const senders = addressparser(env.MAIL_FROM || 'no-reply@localhost');

  check(
    Number.isInteger(port) && port >= 0 && port <= 65_535,
    'PORT must be a number from 0 to 65535.',
  );
  check(
    local || env.SMTP_URL,
    'Set SMTP_URL so that sign-in codes can be mailed, or pass --local.',
  );
  check(
    !env.SMTP_URL || hasScheme(env.SMTP_URL, 'smtp:', 'smtps:'),
    'SMTP_URL must start with smtp:// or smtps://.',
  );
  check(
    senders.length === 1 && senders[0].address?.includes('@'),
    'MAIL_FROM must be one email address.',
  );
  check(hasScheme(nwsUrl, 'http:', 'https:'), 'NWS_URL must start with http:// or https://.');

  return {
    local,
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
