import { workloadOf } from '../pricing/bill.js';
import { sum } from '../pricing/money.js';
import { bagsToLoad } from '../pricing/priceJob.js';
import { mediaName } from '../trade.js';

/** Each media that the job's work takes, as `{ id, name, pounds, bags }`. It follows the options taken. */
export function mediaToLoad(job) {
  const { surfaces } = workloadOf(job);
  return [...new Set(surfaces.map(({ mediaTypeId }) => mediaTypeId))].map((id) => {
    const using = surfaces.filter(({ mediaTypeId }) => mediaTypeId === id);
    const pounds = sum(using.map(({ mediaLb }) => mediaLb)).toNumber();
    return { id, name: mediaName(id, using[0].mediaName), pounds, bags: bagsToLoad(pounds) };
  });
}
