// An edit that stays open while syncs change its Draft. The app has one form, so one phone has it at a time.
import { readSettings } from '../../../db/settings';
import { Refusal, refuseUnless } from '../../../rules/refusal';
import { session } from '../../../services/session';
import * as form from '../../../store/estimate';
import { useSettings } from '../../../store/settings';

const typeOnSurface = (fields) =>
  form.changeSurface(form.currentForm().surfaces[0].id, (surface) => ({ ...surface, ...fields }));

const FIELDS = {
  name: {
    read: (job) => job.surfaces[0].name,
    valueFor: (n) => `Hull ${n}`,
    type: (name) => typeOnSurface({ name }),
  },
  area: {
    read: (job) => job.surfaces[0].areaSqft,
    valueFor: (n) => 500 + n,
    type: (area) => typeOnSurface({ area: String(area) }),
  },
  description: {
    read: (job) => job.description,
    valueFor: (n) => `Work ${n}`,
    type: (description) => form.setFields({ description }),
  },
  customer: { read: (job) => job.customerId },
  site: { read: (job) => `${job.siteAddress} ${job.lat} ${job.lon}` },
  extras: { read: (job) => [...job.extras, ...job.addedWork].map(({ id }) => id).join() },
};

const TYPED = Object.keys(FIELDS).filter((field) => FIELDS[field].type);

async function onPhone({ db }, action) {
  session.setState({ account: { db } });
  useSettings.setState(await db.read(readSettings));
  try {
    return await action();
  } finally {
    session.setState({ account: null });
  }
}

export async function openEdit(world, phone, jobId, n) {
  const opened = await phone.find('job', jobId);
  refuseUnless(!world.editing && opened?.estimateStatus === 'draft', 'There is nothing to open.');
  const field = TYPED[n % TYPED.length];
  const value = FIELDS[field].valueFor(n);
  await onPhone(phone, async () => {
    await form.openEstimate({ editId: jobId });
    FIELDS[field].type(value);
  });
  world.editing = { phone, opened, field, value };
}

/** Taps Save, and again if the form says that something has changed. Gives the taps it took, or null. */
async function tapSave() {
  for (const taps of [1, 2]) {
    const saved = await form.saveEstimate().catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
    if (saved) return taps;
  }
  form.discardEstimate();
  return null;
}

/** Save must write what was typed and nothing else, and not pass over another phone's value unsaid. */
export async function saveEdit(world, phone) {
  refuseUnless(world.editing?.phone === phone, 'No edit is open.');
  const { opened, field, value } = world.editing;
  world.editing = null;
  const before = await phone.find('job', opened.id);
  const taps = await onPhone(phone, tapSave);
  const after = await phone.find('job', opened.id);
  for (const [name, { read }] of Object.entries(FIELDS)) {
    const wanted = taps && name === field ? value : read(before);
    if (read(after) !== wanted)
      world.breaches.push(`rule 1, Save left the wrong ${name} (${read(after)} for ${wanted})`);
  }
  if (taps === 1 && FIELDS[field].read(before) !== FIELDS[field].read(opened))
    world.breaches.push(`rule 1, Save replaced another phone's ${field} without a word`);
  if (!taps && before.estimateStatus === 'draft' && !before.deleted)
    world.breaches.push('a Draft could not be saved');
}
