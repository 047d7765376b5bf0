const KINDS = { estimate: 'Estimate', invoice: 'Invoice' };

/** Stands in for a number until the server gives one. It comes from the id, so two phones differ. */
export const temporaryLabel = (id) => `D-${id.slice(0, 6).toUpperCase()}`;

/** The start of the id behind a typed "D-" label, which a shared PDF may still carry. */
export const idBehindLabel = (text) =>
  /^\s*d[\s-]*([\da-f]{3,6})\s*$/i.exec(text)?.[1].toLowerCase();

export const labelOf = ({ id, number }) => (number ? String(number) : temporaryLabel(id));

/** "Estimate 12, revision 2" */
export function documentTitle({ kind, label, revision }) {
  return `${KINDS[kind]} ${label}${revision > 1 ? `, revision ${revision}` : ''}`;
}

/** "Estimate-12-revision-2.pdf". It holds nothing that a user typed. */
export const documentFileName = (document) => `${documentTitle(document).replace(/\W+/g, '-')}.pdf`;
