import { dequal } from 'dequal';
import { documentOf } from '../../rules/document/content.js';
import { letterFor } from '../../rules/document/letter.js';
import { figuresOf, whyWithdrawn } from '../../rules/document/sends.js';
import { TEXT_LIMITS } from '../../rules/limits.js';
import { BUSINESS_ID } from '../../rules/pricing/settings.js';
import { ID_PATTERN } from '../../rules/schemas.js';
import { dayOf } from '../../rules/text/days.js';
import { readEmail } from '../../rules/text/email.js';
import { demand } from '../errors.js';
import { MailError, outcomeUnknown } from '../mailErrors.js';
import { hashOf } from '../secrets.js';
import { versionOf } from '../sync/versions.js';

const MAX_PDF_BYTES = 10 * 1024 * 1024;
const TRIES_PER_DAY = 100;
// One email that is retried through an outage must not use up the day's tries.
const TRIES_PER_SEND = 10;
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const options = {
  bodyLimit: MAX_PDF_BYTES * 1.4,
  schema: {
    body: {
      type: 'object',
      required: ['sendId'],
      properties: {
        sendId: { type: 'string', pattern: ID_PATTERN.source },
        kind: { enum: ['estimate', 'invoice'] },
        to: { type: 'string', maxLength: 320 },
        pdf: { type: 'string' },
        message: { type: 'string', maxLength: TEXT_LIMITS.page },
        figures: { type: 'object' },
        stop: { const: true },
      },
      if: { required: ['stop'] },
      else: { required: ['kind', 'to', 'pdf'] },
    },
  },
};

const ANSWERS = {
  emailed: () => ({ delivered: true }),
  saved: () => ({ delivered: false }),
  stopped: () => ({ delivered: false, stopped: true }),
  unknown: () => Promise.reject(outcomeUnknown()),
};

const fieldsOf = (record) =>
  record && {
    ...versionOf(record).fields,
    id: record.id,
    number: record.number,
    deleted: record.deleted,
  };

export async function sendPdfRoutes(app, { store: { records, sends }, mailer, now }) {
  // By owner and sendId: a call that overtakes a slow mail server joins the try that is under way.
  const underWay = new Map();

  // A try matters for a day, and a deleted account must leave nothing behind for longer.
  function pruneTries() {
    try {
      sends.pruneTries(now() - DAY_MS);
    } catch (error) {
      app.log.error({ cause: error.stack }, 'Old email tries could not be removed.');
    }
  }
  pruneTries();
  const pruning = setInterval(pruneTries, HOUR_MS).unref();
  app.addHook('onClose', async () => clearInterval(pruning));

  /** The document as the server holds it. A caller's `figures` must be the same, or it is behind. */
  function documentFor(ownerId, jobId, { kind, figures }) {
    const find = (entity, id) => fieldsOf(records.find(ownerId, { entity, id }));
    const job = find('job', jobId);
    demand(job, 404, 'There is no such job. Sync it first.');
    const stored = fieldsOf(records.invoiceOf(ownerId, jobId));
    demand(kind === 'estimate' || stored, 404, 'This job has no invoice. Sync it first.');
    demand(kind === 'estimate' || !stored.deleted, 409, 'The invoice was withdrawn.');
    const invoice = stored?.deleted ? null : stored;
    const document = documentOf(kind, {
      job,
      invoice,
      payments: records
        .ofJob(ownerId, jobId)
        .filter(({ entity, deleted }) => entity === 'payment' && !deleted)
        .map(fieldsOf),
      parties: {
        business: find('business', BUSINESS_ID),
        customer: find('customer', job.customerId),
      },
      // The owner's time zone is not known here, and no invoice may be called overdue early.
      today: dayOf(now() - DAY_MS),
    });
    const isCurrent = () =>
      !whyWithdrawn(document, job, invoice) && dequal(figures, figuresOf(document));
    demand(!figures || isCurrent(), 409, 'The job changed just as this was going.');
    return document;
  }

  // The row already says 'unknown', which is safe, so a full disk here must not hide what happened.
  function recordEnd(attempt, outcome) {
    try {
      sends.end(attempt, outcome);
    } catch (error) {
      app.log.error({ cause: error.stack }, 'The outcome of an email could not be stored.');
    }
  }

  async function send({ ownerId, email }, jobId, body, earlierTries) {
    const recipient = readEmail(body.to);
    const content = Buffer.from(body.pdf, 'base64');
    if (!recipient) throw new MailError(422, 'address', 'The recipient must be one email address.');
    demand(content.length <= MAX_PDF_BYTES, 413, 'The PDF is over the limit of 10 MB.');
    demand(content.toString('latin1', 0, 5) === '%PDF-', 422, 'pdf must be a PDF file in base64.');
    const { filename, ...letter } = letterFor(documentFor(ownerId, jobId, body), body.message);
    const attempt = { ownerId, sendId: body.sendId, sender: hashOf(email), at: now() };
    demand(
      sends.triesSince(attempt.sender, now() - DAY_MS) < TRIES_PER_DAY,
      429,
      `An account may try ${TRIES_PER_DAY} emails a day. Use Share, or send it tomorrow.`,
    );

    // On disk first, so that neither a crash nor a full disk can lead to a second copy.
    sends.begin(attempt);
    const attachments = [{ filename, content, contentType: 'application/pdf' }];
    const delivered = await mailer
      .send(email, { ...letter, to: recipient, replyTo: email, attachments })
      .catch((error) => {
        if (error.fault !== 'unknown') recordEnd(attempt, 'failed');
        if (error.fault && earlierTries + 1 >= TRIES_PER_SEND) error.statusCode = 422;
        throw error;
      });
    recordEnd(attempt, delivered ? 'emailed' : 'saved');
    return { delivered };
  }

  async function answer({ device, params, body }) {
    const { ownerId } = device;
    const { sendId } = body;
    const key = `${ownerId}/${sendId}`;
    while (underWay.has(key)) {
      if (!body.stop) return underWay.get(key);
      const answered = await underWay.get(key).catch(() => null);
      if (answered) return answered;
    }
    const { outcome = 'failed', tries = 0 } = sends.find(ownerId, sendId) ?? {};
    if (outcome !== 'failed') return ANSWERS[outcome]();
    if (body.stop) {
      // The email itself may still be on its way in, and must find that it was stopped.
      sends.end({ ownerId, sendId, at: now() }, 'stopped');
      return ANSWERS.stopped();
    }
    const sending = send(device, params.id, body, tries).finally(() => underWay.delete(key));
    underWay.set(key, sending);
    return sending;
  }

  app.post('/jobs/:id/send-pdf', options, (request, reply) =>
    answer(request).catch((error) => {
      if (!(error instanceof MailError)) throw error;
      const { statusCode, message, fault, cause } = error;
      if (fault !== 'address') request.log.error({ cause: cause?.stack }, message);
      return reply.code(statusCode).send({ error: message, fault });
    }),
  );
}
