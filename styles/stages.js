/** How each stage of a job is named and coloured, everywhere. */
export const STAGES = {
  draft: { label: 'Draft', tone: 'plain' },
  sent: { label: 'Sent', tone: 'info' },
  accepted: { label: 'Accepted', tone: 'good' },
  declined: { label: 'Declined', tone: 'bad' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  in_progress: { label: 'In progress', tone: 'caution' },
  completed: { label: 'Completed', tone: 'good' },
  called_off: { label: 'Called off', tone: 'plain' },
  expired: { label: 'Expired', tone: 'caution' },
  invoiced: { label: 'Unpaid', tone: 'caution' },
  overdue: { label: 'Overdue', tone: 'bad' },
  unreadable: { label: 'Update the app', tone: 'plain' },
  paid: { label: 'Paid', tone: 'good' },
};

export const JOB_TYPE_ICONS = {
  auto: 'car-outline',
  residential: 'home-outline',
  marine: 'boat-outline',
  commercial: 'business-outline',
  industrial: 'cog-outline',
};
