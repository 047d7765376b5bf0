import { startWorld } from './browser.js';

/** One browser and server for a test file. Any uncaught error, or request to another host, fails its test. */
export function sharedWorld(env) {
  const world = {};
  beforeAll(async () => Object.assign(world, await startWorld(env)));
  afterEach(async () => expect(await world.closePhones()).toEqual([]));
  afterAll(() => world.stop());
  return world;
}
