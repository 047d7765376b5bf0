/** Remembers the answer for each first argument, an object that never changes, until another argument does. */
export function memoize(compute) {
  const answers = new WeakMap();
  return (subject, ...rest) => {
    const known = answers.get(subject);
    if (known?.rest.every((argument, index) => argument === rest[index])) return known.answer;
    const answer = compute(subject, ...rest);
    answers.set(subject, { rest, answer });
    return answer;
  };
}
