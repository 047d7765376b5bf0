/** An action that the rules do not allow. Its message is for the owner to read. */
export class Refusal extends Error {}

export function refuseUnless(allowed, message) {
  if (!allowed) throw new Refusal(message);
}
