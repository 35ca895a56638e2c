/** For a failure that has been reported elsewhere, where only the outcome matters. */
export function didResolve(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}
