// LOOK.md gives the reasons for these values. Every text colour has 7:1 on its ground.
export const paint = {
  page: '#F8FAFF',
  paper: '#FFFFFF',
  hairline: '#E4E8EE',
  outline: '#64748B',
  ink: '#0F172A',
  quietInk: '#475569',
  navy: '#1E3A6E',
  deepNavy: '#152C4F',
  action: '#1E40AF',
  actionTint: '#EBF5FF',
  gold: '#D49B3F',
  shade: 'rgba(15, 23, 42, 0.6)',
};

export const tone = {
  plain: { ink: '#334155', tint: '#EEF2F7', edge: paint.outline },
  info: { ink: paint.action, tint: paint.actionTint, edge: paint.action },
  caution: { ink: '#5F4310', tint: '#FCF3E1', edge: paint.gold },
  good: { ink: '#065F46', tint: '#E3FCEC', edge: '#065F46' },
  bad: { ink: '#991B1B', tint: '#FEF2F2', edge: '#991B1B' },
};

export const gradient = { action: [paint.action, paint.navy], navy: [paint.navy, paint.deepNavy] };

/** The smallest thing that a gloved thumb can hit. */
export const TARGET = 56;

export const space = { tight: 4, gap: 8, step: 12, pad: 16 };

export const radius = { control: 12, panel: 16, round: 999 };

export const type = {
  body: { fontSize: 17 },
  strong: { fontSize: 17, fontWeight: '700' },
  heading: { fontSize: 19, fontWeight: '700' },
  title: { fontSize: 22, fontWeight: '800' },
  figure: { fontSize: 32, fontWeight: '800' },
};

export const surface = {
  backgroundColor: paint.paper,
  borderColor: paint.hairline,
  borderWidth: 1,
  borderRadius: radius.panel,
  boxShadow: '0 2px 8px rgba(15, 23, 42, 0.05)',
};

export const controlBox = {
  minHeight: TARGET,
  backgroundColor: paint.paper,
  borderColor: paint.outline,
  borderWidth: 1.5,
  borderRadius: radius.control,
};
