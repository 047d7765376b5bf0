// A closed page cannot ring, so a browser never turns reminders on, and has none to schedule.
import { Refusal } from '../../rules/refusal';

export async function allowReminders() {
  throw new Refusal('Reminders work in the phone app, not in a browser.');
}

export const schedule = allowReminders;

export const cancel = allowReminders;
