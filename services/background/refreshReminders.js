import { dequal } from 'dequal';
import { openJobCards } from '../../db/jobCards';
import { readMemo, writeMemo } from '../../db/memos';
import { dueReminders, plannedReminders } from '../../rules/job/reminders';
import { cancel, schedule } from '../device/notifications';

// Android drops an app's alarms when it is force-stopped and does not say so. The memo of what is
// waiting is therefore believed only once it has all been scheduled since the account was opened.
const scheduledSinceOpened = new WeakSet();

async function remindOf(db, cards) {
  const now = Date.now();
  const waiting = (await db.read(readMemo, 'reminders')) ?? [];
  const planned = plannedReminders(cards, now);
  // Android may hold an alarm back for an hour to save power, so one that is due may not have rung yet.
  const standing = [...dueReminders(waiting, cards, now), ...planned];
  const certain = scheduledSinceOpened.has(db) ? waiting : [];
  for (const { localId } of waiting) {
    if (!standing.some((reminder) => reminder.localId === localId)) await cancel(localId);
  }
  for (const reminder of planned) {
    if (!certain.some((other) => dequal(other, reminder)))
      await schedule(reminder.localId, new Date(reminder.at), reminder.text);
  }
  scheduledSinceOpened.add(db);
  if (!dequal(waiting, standing)) await db.write(writeMemo, 'reminders', standing);
}

/** Brings the phone's reminders into line with the jobs and invoices as they now stand. */
export async function refreshReminders({ db }) {
  const wanted = await db.read(readMemo, 'remindersOn');
  await remindOf(db, wanted ? await db.read(openJobCards) : []);
}

export const cancelReminders = ({ db }) => remindOf(db, []);
