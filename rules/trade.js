// The trade's fixed lists. The keys are stored in records, so they never change.

export const JOB_TYPES = {
  auto: 'Auto',
  residential: 'Residential',
  marine: 'Marine',
  commercial: 'Commercial',
  industrial: 'Industrial',
};

export const MEDIA = {
  'crushed-glass': 'Crushed glass',
  'coal-slag': 'Coal slag',
  garnet: 'Garnet',
  'aluminum-oxide': 'Aluminum oxide',
  'steel-grit': 'Steel grit',
  'steel-shot': 'Steel shot',
  'glass-bead': 'Glass bead',
  'walnut-shell': 'Walnut shell',
  'baking-soda': 'Baking soda',
  plastic: 'Plastic',
};

export const CONDITIONS = {
  light: 'Light',
  medium: 'Medium',
  heavy: 'Heavy',
  lead_paint: 'Lead paint',
};

export const COMPLEXITIES = {
  flat: 'Flat',
  moderate: 'Moderate',
  complex: 'Complex',
  intricate: 'Intricate',
};

/** The SSPC/NACE grades of blast cleaning, from the lightest. */
export const FINISHES = {
  sp7: {
    grade: 'SP 7',
    name: 'SP 7 brush-off',
    meaning: 'Loose rust and paint come off. What is tightly stuck may stay.',
  },
  sp14: {
    grade: 'SP 14',
    name: 'SP 14 industrial',
    meaning: 'Tightly stuck rust or paint may stay on up to 10% of the surface.',
  },
  sp6: {
    grade: 'SP 6',
    name: 'SP 6 commercial',
    meaning: 'All rust and paint come off. Stains may stay on up to 33% of the surface.',
  },
  sp10: {
    grade: 'SP 10',
    name: 'SP 10 near-white',
    meaning: 'All rust and paint come off. Stains may stay on up to 5% of the surface.',
  },
  sp5: {
    grade: 'SP 5',
    name: 'SP 5 white metal',
    meaning: 'All rust and paint come off, and no stain stays.',
  },
};

export const LOOKS_LIKE = {
  light: 'Surface rust, one thin coat',
  medium: 'Sound paint, patchy rust',
  heavy: 'Thick coats, scale, pitting',
  lead_paint: 'Old paint that must be contained',
  flat: 'Walls, floors, open plate',
  moderate: 'Hulls, tanks, some edges',
  complex: 'Beams, trailers, many angles',
  intricate: 'Railings, wheels, small parts',
};

export const PHOTO_PHASES = { before: 'Before', during: 'During', after: 'After' };

export const PAYMENT_METHODS = {
  cash: 'Cash',
  check: 'Check',
  venmo: 'Venmo',
  zelle: 'Zelle',
  card: 'Card',
  other: 'Other',
};

export const LOCATION_MODES = { address: 'Type the address', gps: 'Use my location' };

export const BAG_LB = 50;

/** How media is bought. A price is always stored by the pound. */
export const MEDIA_UNITS = { lb: 'Pound', bag: '50 lb bag', ton: 'Ton' };

export const POUNDS_IN = { lb: 1, bag: BAG_LB, ton: 2000 };

/** What a lead job must either price or leave out in so many words. */
export const LEAD_ITEMS = { containment: 'Containment', disposal: 'Disposal' };

/** The ten have fixed names. A media that the owner added has the name that was saved with it. */
export const mediaName = (mediaTypeId, savedName) => MEDIA[mediaTypeId] ?? savedName ?? 'Media';
