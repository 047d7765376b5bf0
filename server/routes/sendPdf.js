import { documentFileName, documentTitle } from '../../rules/document/name.js';
import { readEmail } from '../../rules/text/email.js';
import { ID_PATTERN } from '../../rules/records/fieldSchemas.js';
import { BUSINESS_ID } from '../../rules/pricing/settings.js';
import { demand } from '../errors.js';

const MAX_PDF_BYTES = 10 * 1024 * 1024;
const SENDS_PER_DAY = 100;
const DAY_MS = 86_400_000;

const options = {
  bodyLimit: MAX_PDF_BYTES * 1.4,
  schema: {
    body: {
      type: 'object',
      required: ['sendId', 'kind', 'to', 'pdf'],
      properties: {
        sendId: { type: 'string', pattern: ID_PATTERN.source },
        kind: { enum: ['estimate', 'invoice'] },
        to: { type: 'string', maxLength: 320 },
        pdf: { type: 'string' },
      },
    },
  },
};

export async function sendPdfRoutes(app, { store: { records, sends }, mailer, now }) {
  // By owner, then sendId: a retry that overtakes a slow mail server joins the first try.
  const underWay = new Map();

  function wordsFor(ownerId, jobId, kind) {
    const job = records.find(ownerId, { entity: 'job', id: jobId });
    demand(job, 404, 'There is no such job. Sync it first.');
    const numbered = kind === 'invoice' ? records.invoiceOf(ownerId, jobId) : job;
    demand(numbered?.number, 404, `This job has no ${kind}. Sync it first.`);

    const frozen = numbered.payload.issuedAs ?? numbered.payload.sentAs;
    const business =
      frozen?.business ?? records.find(ownerId, { entity: 'business', id: BUSINESS_ID })?.payload;
    const senderName = business?.name.replace(/[\s\p{Cc}]+/gu, ' ').trim();
    const document = { kind, label: numbered.number, revision: numbered.payload.revision };
    return {
      senderName,
      subject: documentTitle(document) + (senderName ? ` from ${senderName}` : ''),
      text: `Hello,\n\nYour ${kind} is attached. If you have a question, reply to this email.\n\n${senderName ?? ''}\n`,
      filename: documentFileName(document),
    };
  }

  async function send({ ownerId, email }, jobId, { sendId, kind, to, pdf }, othersUnderWay) {
    const recipient = readEmail(to);
    const content = Buffer.from(pdf, 'base64');
    demand(recipient, 422, 'The recipient must be one email address.');
    demand(content.length <= MAX_PDF_BYTES, 413, 'The PDF is over the limit of 10 MB.');
    demand(content.toString('latin1', 0, 5) === '%PDF-', 422, 'pdf must be a PDF file in base64.');
    const { filename, ...words } = wordsFor(ownerId, jobId, kind);
    const sentToday = sends.countSince(ownerId, now() - DAY_MS) + othersUnderWay;
    demand(sentToday < SENDS_PER_DAY, 429, `An account may send ${SENDS_PER_DAY} emails a day.`);

    const attachments = [{ filename, content, contentType: 'application/pdf' }];
    const delivered = await mailer.send(email, {
      ...words,
      to: recipient,
      replyTo: email,
      attachments,
    });
    sends.spend({ ownerId, sendId, delivered, sentAt: now() });
    return { delivered };
  }

  app.post('/jobs/:id/send-pdf', options, ({ device, params, body }) => {
    const { ownerId } = device;
    const mine = underWay.get(ownerId) ?? new Map();
    const earlier = sends.find(ownerId, body.sendId) ?? mine.get(body.sendId);
    if (earlier) return earlier;
    const sending = send(device, params.id, body, mine.size).finally(() => {
      mine.delete(body.sendId);
      if (mine.size === 0) underWay.delete(ownerId);
    });
    underWay.set(ownerId, mine.set(body.sendId, sending));
    return sending;
  });
}
