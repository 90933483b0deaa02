import assert from 'node:assert/strict';

/** Asserts that a server request's `promise` rejects with `expectedReason`, and returns the error. */
export async function assertRefusal(promise, expectedReason) {
  const error = await promise.then(
    () => assert.fail(`The call succeeded, expected ${expectedReason}.`),
    (rejection) => rejection,
  );
  assert.equal(error.details?.reason, expectedReason, error.message);
  return error;
}
