// The Jobs tab's filters. A job is listed under its stage, apart from the two cases in `listedStage`.
import { BOOKED_STAGES } from './steps.js';

/** An overpaid invoice is not settled either, and an estimate that never arrived awaits no answer. */
export function listedStage({ stage, balance, isNotSent }) {
  if (stage === 'paid' && balance < 0) return 'overpaid';
  return stage === 'sent' && isNotSent ? 'undelivered' : stage;
}

export const JOB_FILTERS = {
  all: { label: 'All', stages: null },
  draft: { label: 'Draft', stages: ['draft'] },
  sent: { label: 'Sent', stages: ['sent', 'undelivered'] },
  accepted: { label: 'Needs a date', stages: ['accepted'] },
  booked: { label: 'Booked', stages: BOOKED_STAGES },
  completed: { label: 'To invoice', stages: ['completed'] },
  invoiced: { label: 'Unpaid', stages: ['invoiced', 'overpaid'] },
  paid: { label: 'Paid', stages: ['paid', 'overpaid'] },
  declined: { label: 'Declined', stages: ['declined'] },
  called_off: { label: 'Called off', stages: ['called_off'] },
};
