import { requiredEmail } from '../../rules/form/fieldReaders.js';
import { createCodeMail } from '../codeMail.js';
import { demand } from '../errors.js';
import { networkOf } from '../network.js';
import { createSignInCodes } from '../signInCodes.js';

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
  const codeMail = createCodeMail(config, mailer, app.log);

  const isOpenToAll = config.signup === 'open';
  const mayEnter = ({ email }) =>
    isOpenToAll || config.signup.includes(email) || store.accounts.isOwner(email);

  function callerOf({ body, ip = '' }) {
    const { value: email, error } = requiredEmail(body.email);
    demand(email, 400, error);
    return { email, network: networkOf(ip, config.local) };
  }

  app.post('/auth/code', takesStrings('email'), async (request) => {
    const caller = callerOf(request);
    // A stranger's code is made and counted like any other, so that later answers match too.
    const code = codes.issue(caller);
    try {
      if (isOpenToAll) await codeMail.send(caller.email, code);
      else await codeMail.sendDiscreetly(caller.email, code, mayEnter(caller));
    } catch (error) {
      // Under --local the printed code is enough to sign in with.
      if (!config.local) {
        // A code that may have arrived must still work.
        if (error.fault !== 'unknown') codes.withdraw(caller);
        throw error;
      }
    }
    if (config.local) print(`Sign-in code for ${caller.email}: ${code}`);
    return { ok: true, printed: config.local };
  });

  app.post('/auth/verify', takesStrings('email', 'code'), (request) => {
    const caller = callerOf(request);
    codes.redeem(caller, request.body.code, mayEnter(caller));
    return sessions.open(caller);
  });

  app.post('/auth/refresh', takesStrings('refreshToken'), ({ body }) =>
    sessions.renew(body.refreshToken),
  );

  app.post('/auth/logout', takesStrings('refreshToken'), ({ body }) => {
    sessions.close(body.refreshToken);
    return { ok: true };
  });
}
