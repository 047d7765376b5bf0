// How an estimate or an invoice is named before and after the server numbers it.

/** Stands in for a number until the server gives one. It comes from the id, so two phones differ. */
export const temporaryLabel = (id) => `D-${id.slice(0, 6).toUpperCase()}`;

/** The start of the id behind a typed "D-" label, which a shared PDF may still carry. */
export const idBehindLabel = (text) =>
  /^\s*d[\s-]*([\da-f]{3,6})\s*$/i.exec(text)?.[1].toLowerCase();

export const labelOf = ({ id, number }) => (number ? String(number) : temporaryLabel(id));
