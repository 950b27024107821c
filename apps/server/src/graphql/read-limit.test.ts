import { expect, test, vi } from "vitest";
import { createReadLimit } from "./read-limit.ts";

const CONNECTED = { destroyed: false };

/** A limit whose only connection for reads is taken. */
function aFullLimit(maxWaiting?) {
  const limit = createReadLimit(2, maxWaiting);
  const slowRead = Promise.withResolvers();
  const started = Promise.withResolvers();
  void limit(CONNECTED, () => {
    started.resolve({ limit, finish: slowRead.resolve });
    return slowRead.promise;
  });
  return started.promise;
}

test("a read is refused at once when too many wait", async () => {
  const { limit } = await aFullLimit(1);
  void limit(CONNECTED, async () => "waits");

  await expect(limit(CONNECTED, async () => "one too many")).rejects.toThrow("The server is busy");
});

test("a waiting read is dropped once its caller has left", async () => {
  const { limit, finish } = await aFullLimit();
  const [caller, read] = [{ destroyed: false }, vi.fn()];
  const waiting = limit(caller, read);

  caller.destroyed = true;
  finish();

  await expect(waiting).rejects.toThrow("The server is busy");
  expect(read).not.toHaveBeenCalled();
});
