import { dequal } from 'dequal';
import { openJobCards } from '../../db/jobCards';
import { readMemo, writeMemo } from '../../db/memos';
import { plannedReminders } from '../../rules/job/reminders';
import { cancel, schedule } from '../device/notifications';

// Android drops an app's alarms when it is force-stopped and does not say so. The memo of what is
// waiting is therefore believed only once it has all been scheduled since the account was opened.
const scheduledSinceOpened = new WeakSet();

async function replaceReminders(db, planned) {
  const waiting = (await db.read(readMemo, 'reminders')) ?? [];
  const certain = scheduledSinceOpened.has(db) ? waiting : [];
  for (const { localId } of waiting) {
    if (!planned.some((reminder) => reminder.localId === localId)) await cancel(localId);
  }
  for (const reminder of planned) {
    if (!certain.some((other) => dequal(other, reminder)))
      await schedule(reminder.localId, new Date(reminder.at), reminder.text);
  }
  scheduledSinceOpened.add(db);
  if (!dequal(waiting, planned)) await db.write(writeMemo, 'reminders', planned);
}

/** Brings the phone's reminders into line with the jobs and invoices as they now stand. */
export async function refreshReminders({ db }) {
  const wanted = await db.read(readMemo, 'remindersOn');
  await replaceReminders(
    db,
    wanted ? plannedReminders(await db.read(openJobCards), Date.now()) : [],
  );
}

export const cancelReminders = ({ db }) => replaceReminders(db, []);
