import { refusalOf } from "@hr/testing/api-user";
import { aPunch } from "@hr/testing/attendance";
import { expect, onTestFinished } from "vitest";
import { START, test } from "../../test/fixtures.ts";

function overload({ runtime }) {
  const slowReads = Promise.withResolvers();
  const reads = Array.from({ length: 400 }, async () => {
    await new Promise(setImmediate);
    return runtime.readLimit({ destroyed: false }, () => slowReads.promise);
  });
  const ended = Promise.allSettled(reads);
  onTestFinished(async () => {
    slowReads.resolve();
    await ended;
  });
  return Promise.allSettled([reads.at(-1)]);
}

test("a punch is recorded while reads are overloaded", async ({ server, company: { employee } }) => {
  await overload(server);

  await expect(aPunch(employee, "in", START, START)).resolves.toEqual(expect.any(String));
});

test("a read that is refused for overload is a fault, which apps try again", async ({
  server,
  company: { employee },
}) => {
  await overload(server);

  expect((await refusalOf(employee.send("{ clock { vouchers } }"))).code).toBe("SERVER_FAULT");
});
