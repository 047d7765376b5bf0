const KINDS = { estimate: 'Estimate', invoice: 'Invoice' };

/** "Estimate 12, revision 2", or "Invoice 7, revised" */
export function documentTitle({ kind, label, revision, isRevised }) {
  const version = isRevised ? ', revised' : revision > 1 ? `, revision ${revision}` : '';
  return `${KINDS[kind]} ${label}${version}`;
}

/** "Estimate-12-revision-2.pdf". It holds nothing that a user typed. */
export const documentFileName = (document) => `${documentTitle(document).replace(/\W+/g, '-')}.pdf`;

// Scripts that run right to left, and the marks that set a direction.
const TURNS_TEXT =
  /[\u0590-\u08FF\u200F\u202A-\u202E\u2066-\u2069\uFB1D-\uFDFF\uFE70-\uFEFC\uD802\uD803\uD83A\uD83B]/;

/** Typed text that cannot reorder the figures beside it, as Arabic or Hebrew otherwise would. */
export const isolated = (text) =>
  text && TURNS_TEXT.test(text) ? `\u2068${text.replace(/[\u2066-\u2069]/g, '')}\u2069` : text;
