import { searchText } from '../text/search.js';

// A time entry with no crewId is the owner's own. A picker needs a key for that.
export const OWNER = 'owner';

export const namesById = (members) => Object.fromEntries(members.map(({ id, name }) => [id, name]));

export const workerName = (crew, crewId) =>
  crewId ? (crew.find(({ id }) => id === crewId)?.name ?? 'Crew member') : 'Me';

/** Whose time can be tracked, by key: the owner's, the active crew's, and that of `chosenId` if it is neither. */
export const workerChoices = (crew, chosenId) => ({
  [OWNER]: workerName(crew, null),
  ...namesById(crew.filter(({ id, active }) => active || id === chosenId)),
});

const plainName = (name) => searchText(name).trim().replace(/\s+/g, ' ');

/** Another member whom the owner could not tell from this one, if there is one. */
export const namesakeOf = (crew, { id, name }) =>
  crew.find((other) => other.id !== id && plainName(other.name) === plainName(name));

export const crewIdOf = (worker) => (worker === OWNER ? null : worker);
