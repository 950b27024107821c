import { expect } from "vitest";
import { countWaiting } from "../../test/count-waiting.ts";
import { test } from "../../test/fixtures.ts";
import { inOrganisation } from "./context.ts";
import { lockMember, lockMembers } from "./lock-member.ts";
import { lockOrganisation } from "./lock-organisation.ts";

test("locking many people cannot deadlock with an import that changes them in its own order", async ({
  server: { runtime },
  company,
}) => {
  const [first, second] = [company.employee.id, company.colleague.id].sort();
  let shutdown;

  const peopleImport = inOrganisation(runtime, company.id, async ({ db }) => {
    await lockOrganisation(db);
    await lockMember(db, second);
    shutdown = inOrganisation(runtime, company.id, (context) => lockMembers(context.db, [first, second]));
    await expect.poll(() => countWaiting(runtime), { timeout: 30_000 }).toBe(1);
    await lockMember(db, first);
  });

  await expect(peopleImport).resolves.toBeUndefined();
  await expect(shutdown).resolves.toBeUndefined();
});
