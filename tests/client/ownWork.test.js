// What finished jobs teach, and what removing a preset or a media does, on the phone's real database.
import { countPresetUses, readLikeJobs } from '../../db/pastWork';
import { readSettings, removeMedia, removePreset, writeSettings } from '../../db/settings';
import { savingPreset } from '../../rules/form/presets';
import { adjustRate, choose } from '../../rules/form/surfaceForm';
import { boat, onSurface, withSurface } from '../support/estimateForms';
import { acceptedJob, change, customer, pricedBusiness } from '../support/records';
import { beamsBid } from '../support/sampleJobs';
import { twoPhones } from '../support/twoPhones';

const harbor = customer();
const finished = (fields) => acceptedJob(harbor, 'completed', { blastHours: 3, ...fields });
const camaro = finished({ jobType: 'auto' });
const logHome = finished({ jobType: 'residential', presetId: 'logs' });
const beams = beamsBid(finished(), ['sp10']);
const cob = change('mediaType', { name: 'Corn cob', pricePerLb: 0.45 }, { id: 'cob' });

const pair = twoPhones([...pricedBusiness(), cob, harbor, camaro, logHome, beams]);

const taughtBy = async (choices) =>
  (await pair.a.db.read(readLikeJobs, choices)).jobs.productionRate.map(({ jobId }) => jobId);

async function savePreset(form, id) {
  const settings = await pair.a.db.read(readSettings);
  await pair.a.act(writeSettings, savingPreset(form, settings, { id, name: 'Log home' }));
}

test("a Camaro's speed is not offered for a timber ceiling", async () => {
  const work = { mediaTypeId: 'crushed-glass', condition: 'medium', complexity: 'moderate' };
  expect(await taughtBy({ ...work, presetId: 'auto' })).toEqual([camaro.id]);
  expect(await taughtBy({ ...work, presetId: 'logs' })).toEqual([logHome.id]);
  expect(await taughtBy({ ...work, presetId: 'residential' })).toEqual([]);
  expect(await taughtBy({ ...work, presetId: 'auto', finish: 'sp10' })).toEqual([]);
});

test('a finished job teaches the way that was taken', async () => {
  const { presetId, surfaces } = await pair.a.find('job', beams.id);
  const [base, nearWhite] = surfaces;
  expect(await taughtBy({ ...nearWhite, presetId })).toEqual([beams.id]);
  expect(await taughtBy({ ...base, presetId })).toEqual([]);
});

test("only the owner's own presets count their uses", async () => {
  expect(await pair.a.db.read(countPresetUses)).toEqual({ logs: 1 });
});

test('a preset reaches the other phone with its rate, is saved over, and goes with no job changing', async () => {
  const before = await pair.a.find('job', logHome.id);
  for (const rate of ['68', '70'])
    await savePreset(onSurface(boat, adjustRate, 'productionRate', rate), 'logs');
  await pair.settle();
  const { preset, keptRate } = await pair.b.db.read(readSettings);
  expect([preset.logs, ...Object.values(keptRate)]).toMatchObject([
    { name: 'Log home' },
    { value: 70 },
  ]);

  await pair.b.act(removePreset, 'logs');
  await pair.settle(pair.b);
  const after = await pair.a.db.read(readSettings);
  expect([after.preset.logs, after.keptRate]).toEqual([undefined, {}]);
  expect(await pair.a.find('job', logHome.id)).toEqual(before);
});

test("a media on any of a preset's surfaces cannot be removed", async () => {
  await savePreset(onSurface(withSurface(boat, '40'), choose, { mediaTypeId: 'cob' }), 'logs');
  await expect(pair.a.act(removeMedia, 'cob')).rejects.toThrow(
    'The Log home preset uses this media.',
  );
});
