/**
 * Subscribes with `watch(observer)` and resolves with the first data that satisfies `isExpected`,
 * which sees every snapshot until then.
 */
export function waitForData(watch, isExpected = () => true) {
  return new Promise((resolve, reject) => {
    const unsubscribe = watch({
      onData(data) {
        if (!isExpected(data)) return;
        unsubscribe();
        resolve(data);
      },
      onCachedSnapshot() {},
      onError: reject,
    });
  });
}
