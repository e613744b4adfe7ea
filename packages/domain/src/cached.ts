/**
 * Remembers a result for as long as its arguments are the same objects. A test's content keeps the identity of the
 * parts that an edit did not touch, so typing an answer does not recalculate sixty slides.
 */
export function cached<A extends [object, ...unknown[]], R>(work: (...args: A) => R): (...args: A) => R {
  const memory = new WeakMap<object, { args: A; result: R }>();
  return (...args) => {
    const known = memory.get(args[0]);
    if (known?.args.every((arg, index) => arg === args[index])) return known.result;
    const result = work(...args);
    memory.set(args[0], { args, result });
    return result;
  };
}
