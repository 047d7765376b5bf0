// A document that a customer holds must go on reading the same. The cases hold the words that release
// 1.1 printed for each document in tests/releases.
import { readFileSync } from 'node:fs';
import { addWork } from '../../db/billChanges';
import { openDatabase } from '../../db/database';
import { readDocument } from '../../db/documents';
import { sendsOfJob } from '../../db/sends';
import { digestOf } from '../../rules/document/delivery';
import { documentHtml } from '../../rules/document/html';
import { documentTitle } from '../../rules/document/name';
import { extra } from '../support/records';
import { installPhone } from '../support/releases';

const cases = JSON.parse(readFileSync('tests/cases/released-documents.json'));

let db;
async function open(format) {
  installPhone(format, 'http://127.0.0.1:9');
  db = await openDatabase('account-c8cd3c6427301eaf6665.db');
}
afterEach(() => db.close());

const documentOf = async (jobId, kind) => (await db.read(readDocument, jobId, kind)).document;

const wordsOn = (document) =>
  documentHtml(document)
    .replace(/<(style|title)>[^]*?<\/\1>/g, '')
    .replace(/(?:<[^>]+>|\s)+/g, ' ')
    .trim();

test.each(cases)('a format $format $kind keeps every figure and word', async (released) => {
  await open(released.format);
  const document = await documentOf(released.jobId, released.kind);
  // Payments are the one thing that an estimate has gained, and they follow its total.
  const unpaid = released.kind === 'estimate' ? { received: [] } : {};
  expect(wordsOn({ ...document, ...unpaid })).toBe(released.words);
});

test.each([1, 2])(
  'an estimate that waits in the queue of format %i has not changed since',
  async (format) => {
    await open(format);
    const { jobId } = cases.find((released) => released.format === format);
    const [{ document }] = await db.read(sendsOfJob, jobId);
    expect(digestOf(await documentOf(jobId, 'estimate'))).toBe(digestOf(document));
  },
);

test('an invoice from format 2 says revised once work is added to it', async () => {
  const { format, jobId } = cases.at(-1);
  await open(format);
  await db.write(addWork, jobId, extra('Hitch', 1, 50));
  expect(documentTitle(await documentOf(jobId, 'invoice'))).toBe('Invoice 1, revised');
});
