import * as v from 'valibot';
import { limitProblem, RATE_LIMIT } from '../../limits.js';
import { rateId } from '../../pricing/settings.js';
import { FINISHES } from '../../trade.js';
import { asWords } from '../fieldLabels.js';
import { exactly, name } from '../../schemas.js';

export function rateValueProblem({ kind, value }) {
  const problem = limitProblem(RATE_LIMIT[kind], value);
  return problem && `value: ${problem}`;
}

export const rateTable = {
  schema: v.looseObject({ kind: exactly(RATE_LIMIT), key: name, value: v.number() }),
  // A rate is found by its id and held to the limits of its kind, so the two must agree.
  problem: (rate, id) =>
    Object.keys(RATE_LIMIT).some((kind) => kind !== rate.kind && id.startsWith(rateId(kind, '')))
      ? 'kind: does not match the id'
      : rateValueProblem(rate),
  title: ({ kind, key }) =>
    kind === 'effort' ? `The effort of ${FINISHES[key]?.name}` : `The ${asWords(key)} ${kind} rate`,
  labels: { value: ['Rate'] },
};
