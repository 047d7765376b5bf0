import { requiredEmail } from '../../rules/form/fieldReaders.js';
import { demand } from '../errors.js';
import { CODE_MINUTES, createSignInCodes } from '../signInCodes.js';

const LOOPBACK = /^(?:(?:::ffff:)?127\.|::1$)/;

const takesStrings = (...names) => ({
  schema: {
    body: {
      type: 'object',
      required: names,
      properties: Object.fromEntries(
        names.map((name) => [name, { type: 'string', maxLength: 320 }]),
      ),
    },
  },
});

export async function authRoutes(app, { config, store, sessions, mailer, now, print }) {
  const codes = createSignInCodes(store, now);

  function callerOf({ body, ip }) {
    const { value: email, error } = requiredEmail(body.email);
    demand(email, 400, error);
    return { email, ip: config.local && LOOPBACK.test(ip) ? null : ip };
  }

  app.post('/auth/code', takesStrings('email'), async (request) => {
    const caller = callerOf(request);
    const code = codes.issue(caller);
    try {
      await mailer.send(caller.email, {
        to: caller.email,
        subject: 'Your sign-in code',
        text: `Your Sandblasting Job Estimating code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this email.\n`,
      });
    } catch (error) {
      // Under --local the printed code is enough to sign in with.
      if (!config.local) {
        codes.withdraw(caller);
        throw error;
      }
    }
    if (config.local) print(`Sign-in code for ${caller.email}: ${code}`);
    return { ok: true, printed: config.local };
  });

  app.post('/auth/verify', takesStrings('email', 'code'), (request) => {
    const caller = callerOf(request);
    codes.redeem(caller, request.body.code);
    return sessions.open(caller.email);
  });

  app.post('/auth/refresh', takesStrings('refreshToken'), ({ body }) =>
    sessions.renew(body.refreshToken),
  );

  app.post('/auth/logout', takesStrings('refreshToken'), ({ body }) => {
    sessions.close(body.refreshToken);
    return { ok: true };
  });
}
