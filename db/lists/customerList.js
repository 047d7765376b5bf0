import { NEEDS_UPDATE } from '../../rules/records/validate';
import { dialable, phoneDigits } from '../../rules/text/phone';
import { searchText } from '../../rules/text/search';
import { upsertRows } from '../rows';

const rowOf = ({ id, name, phone = null, email = null, deleted }) => ({
  id,
  name,
  contact: phone || email,
  deleted,
  // The name leads, so this also sorts the list.
  search: searchText(name, email, phone && phoneDigits(phone)),
  plainName: searchText(name),
  phone: phone && phoneDigits(dialable(phone)),
  email,
});

export const customerList = {
  tables: {
    customerList: `
      CREATE TABLE customerList (
        id TEXT PRIMARY KEY,
        name TEXT NOT NULL,
        contact TEXT,
        deleted INTEGER NOT NULL,
        search TEXT NOT NULL,
        plainName TEXT NOT NULL,
        phone TEXT,
        email TEXT
      ) WITHOUT ROWID;
      CREATE INDEX customerListByName ON customerList (search, deleted);`,
  },

  update: (sql, { customer = [] }, unreadable) =>
    upsertRows(sql, 'customerList', 'id', [
      ...customer.map(rowOf),
      ...unreadable
        .filter(({ entity }) => entity === 'customer')
        .map(({ id, deleted }) => rowOf({ id, deleted, name: NEEDS_UPDATE })),
    ]),
};
