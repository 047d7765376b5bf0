import { statusOf } from '../../api/http';

const SMALLEST_SHARE = 1 / 64;

// What a proxy in front of the server answers to a call that is too slow or too large for it.
const TOO_MUCH_STATUSES = [408, 413, 504];

/** The share of a full batch that the signal can carry: a quarter after a call breaks off, double after one gets through. */
export function createBatchSize() {
  let share = 1;
  return {
    share: () => share,
    async learnFrom(call) {
      try {
        const answer = await call;
        share = Math.min(1, share * 2);
        return answer;
      } catch (error) {
        if (error.cutShort || TOO_MUCH_STATUSES.includes(statusOf(error)))
          share = Math.max(SMALLEST_SHARE, share / 4);
        throw error;
      }
    },
  };
}
