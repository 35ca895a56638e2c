/**
 * Caches the result of `compute` per instance of its immutable argument. The stores replace an
 * array or object on each change, so every screen shares one computation and the same result.
 */
export function memoizeByReference<Input extends object, Result extends object>(
  compute: (input: Input) => Result,
): (input: Input) => Result {
  const cache = new WeakMap<Input, Result>();
  return (input) => {
    const result = cache.get(input) ?? compute(input);
    cache.set(input, result);
    return result;
  };
}
