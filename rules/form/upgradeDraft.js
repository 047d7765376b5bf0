/** A half-typed form as this release holds it, whichever release kept it. */
export function upgradeDraft(name, kept) {
  if (name.startsWith('notes:') && typeof kept === 'string') return { notes: kept };
  return kept;
}
