// One odd record is refused or set aside, and never takes the rest with it.
import { addWork } from '../../db/billChanges';
import { searchCustomers } from '../../db/customers';
import { createInvoice } from '../../db/invoices';
import { searchJobCards } from '../../db/jobCards';
import { writeMemo } from '../../db/memos';
import { readBacklog } from '../../db/outbox';
import { readSettings } from '../../db/settings';
import { FORMAT } from '../../rules/records/format';
import {
  acceptedJob,
  change,
  customer,
  editOf,
  extra,
  invoice,
  job,
  pricedBusiness,
} from '../support/records';
import { twoPhones } from '../support/twoPhones';

const harbor = customer();
const done = acceptedJob(harbor, 'completed');
const pair = twoPhones([...pricedBusiness(), harbor, done]);

const nested = (depth) => JSON.parse(`${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`);

const ODD = {
  'a media id of "constructor"': [
    job(harbor, { mediaTypeId: 'constructor' }),
    'mediaTypeId: is a reserved word',
  ],
  'a media called "constructor"': [
    change('mediaType', { name: 'Odd', pricePerLb: 1 }, { id: 'constructor' }),
    'id: is a reserved word',
  ],
  'a rate whose id and kind disagree': [
    change('rateTable', { kind: 'consumption', key: 'flat', value: 0 }, { id: 'production-flat' }),
    'kind: does not match the id',
  ],
};

/** Stands in for a newer server, or for 1.0.0, which took what this one would not. */
const pullingAlso = (phone, ...records) =>
  phone.sync(async (request) => {
    const answer = await phone.post(request);
    return { ...answer, changes: [...answer.changes, ...records] };
  });

const cards = (phone) => phone.db.read(searchJobCards, '', 'all', 10);

test.each([
  ...Object.entries(ODD),
  ['a field nested 1,001 deep', [invoice(done, { deep: nested(1001) }), 'nested over 32 deep']],
  [
    'a field named __proto__',
    [change('customer', JSON.parse('{"name":"Odd","__proto__":{}}')), 'reserved name'],
  ],
])('the server refuses %s alone', async (_name, [odd, reason]) => {
  const { results } = await pair.account.sync([odd, customer('Ridge Farms')]);
  expect(results).toMatchObject([{ refused: expect.stringContaining(reason) }, { record: {} }]);
});

test.each(Object.entries(ODD))('a phone sets aside %s', async (_name, [odd]) => {
  const before = await pair.a.db.read(readSettings);
  await pullingAlso(pair.a, odd);
  expect(await pair.a.db.read(readBacklog)).toMatchObject({ unreadable: 1 });
  expect(await pair.a.db.read(readSettings)).toEqual(before);
});

test("a job with another kind's field, issuedAs, is just a job", async () => {
  await pair.account.push([job(harbor, { issuedAs: {}, logoId: 7, jobId: {} })]);
  const fresh = await pair.newPhone();
  await fresh.sync();
  expect((await cards(fresh)).map(({ total }) => total)).toEqual([681.98, 681.98]);
});

test('a record from a newer release is listed as such, and is never overwritten', async () => {
  const { a } = pair;
  await pullingAlso(
    a,
    editOf(harbor, { name: { first: 'Pat' } }),
    invoice(done, { status: 'financed' }),
  );
  expect(await a.db.read(searchCustomers, '', 10)).toMatchObject([
    { name: 'Update the app to see this' },
  ]);
  await expect(a.edit('customer', harbor.id, { name: 'Harbor' })).rejects.toThrow('Update the app');
  await expect(a.act(createInvoice, done.id)).rejects.toThrow('Update the app');

  await pullingAlso(a, { ...editOf(done, { jobType: 'aviation' }), number: 1 });
  expect(await cards(a)).toMatchObject([{ stage: 'unreadable', label: '1' }]);
  await expect(a.edit('job', done.id, job(harbor).payload)).rejects.toThrow('Update the app');
  expect(await a.db.read(readBacklog)).toMatchObject({ changes: 0, unreadable: 3 });
});

test('lists that another release made are built again', async () => {
  const { a } = pair;
  const before = await cards(a);
  await a.db.write(async (sql) => {
    await sql.exec(
      'DELETE FROM jobList; DROP TABLE customerList; UPDATE record SET unreadable = 1',
    );
    await writeMemo(sql, 'lists', 'an earlier edition');
  });
  await a.restart();
  expect(await cards(a)).toEqual(before);
  expect(await a.db.read(readBacklog)).toMatchObject({ unreadable: 0 });
});

test("a writer that knows only the spec's fields syncs its own job, and not one that the app has saved", async () => {
  const { account, a } = pair;
  const own = editOf(done, { description: 'Hull' });
  expect((await account.sync([own])).results[0].record.payload).toEqual(own.payload);
  await a.sync();
  await a.act(addWork, done.id, extra('Primer', 1, 100));
  await a.sync();

  const { results } = await account.sync([editOf(own, { description: 'Keel' })]);
  expect(results[0].refused).toMatch(/^Update the app/);
  await a.sync();
  expect(await a.find('job', done.id)).toMatchObject({ description: 'Hull', total: 790.23 });
});

test('a change from a newer release than the server is refused', async () => {
  const { results } = await pair.account.sync([{ ...customer(), format: FORMAT + 1 }]);
  expect(results[0].refused).toContain('The server is older');
});
