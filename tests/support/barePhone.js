// A phone with no screens: the real database and sync code, on a clock of its own.
import { randomUUID } from 'node:crypto';
import { openDatabase } from '../../db/database';
import { editRecord } from '../../db/records';
import { findRecord, selectRows } from '../../db/rows';
import { syncRecords } from '../../services/background/syncRecords';

export async function barePhone(device, { now, name = `${randomUUID()}.db` } = {}) {
  const phone = {
    db: await openDatabase(name, { now }),
    async post(request) {
      const { status, body } = await device.send('POST', '/sync', request);
      if (status !== 200) throw new Error(`${status} ${body.error}`);
      return body;
    },
    sync: (post = phone.post) => syncRecords(phone.db, post),
    edit: (entity, id, fields) => phone.db.write(editRecord, entity, id, fields),
    find: (entity, id) => phone.db.read(findRecord, entity, id),
    rows: () => phone.db.read(selectRows, 'record ORDER BY entity, id'),
    async restart() {
      await phone.db.close();
      phone.db = await openDatabase(name, { now });
    },
  };
  return phone;
}
