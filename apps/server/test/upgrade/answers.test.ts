import { readdirSync, readFileSync } from "node:fs";
import { expect } from "vitest";
import { CORRECTIONS, expectedAnswer } from "./corrections.ts";
import { storedJson, storedPath, test } from "./upgraded-server.ts";

const RECORDS = readdirSync(storedPath("answers")).flatMap((file) => storedJson(`answers/${file}`));

for (const record of RECORDS) {
  test(`an upgrade keeps ${record.name}`, async ({ company }) => {
    const answer = await company[record.askedBy].send(record.query);

    expect(answer).toEqual(expectedAnswer(record));
  });
}

test("the changelog names every correction", () => {
  const text = readFileSync("CHANGELOG.md", "utf8").replace(/\s+/g, " ");

  const unnamed = CORRECTIONS.filter(({ changelog }) => !changelog || !text.includes(changelog));

  expect(unnamed).toEqual([]);
});
