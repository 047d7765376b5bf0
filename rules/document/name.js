const KINDS = { estimate: 'Estimate', invoice: 'Invoice' };

/** "Estimate 12, revision 2" */
export function documentTitle({ kind, label, revision }) {
  return `${KINDS[kind]} ${label}${revision > 1 ? `, revision ${revision}` : ''}`;
}

/** "Estimate-12-revision-2.pdf". It holds nothing that a user typed. */
export const documentFileName = (document) => `${documentTitle(document).replace(/\W+/g, '-')}.pdf`;
