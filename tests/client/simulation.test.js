// Three phones take real steps on the real client code and the real server, with everything going wrong.
// SEEDS=1-1000 npx jest simulation runs more. A seed that fails is told as the few events that it needs.
import { explain, play, storyOf } from '../support/simulation/story';

const [first, last = first] = (process.env.SEEDS ?? '1-30').split('-').map(Number);
const SEEDS = Array.from({ length: last - first + 1 }, (_, index) => first + index);

test.each(SEEDS)('seed %i: every rule holds after each call, and all agree', async (seed) => {
  const result = await play(storyOf(seed));
  if (result.breaches.length > 0) throw new Error(await explain(result));
  expect(result.stepsTaken).toBeGreaterThan(20);
});
