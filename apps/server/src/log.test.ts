import { expect, test } from "vitest";
import { createLog } from "./log.ts";

function aLog() {
  const lines = [];
  return { lines, log: createLog({ write: (line) => lines.push(line) }) };
}

function anError() {
  const cause = new Error("No mailbox for ada@example.com");
  const error = new Error("Ada is ill\n    at home with ada@example.com", { cause });
  return Object.assign(error, { code: "23505", constraint: "members_email", detail: "Key (email)=(ada@example.com)" });
}

test("an error is logged with its code and its place in the source", () => {
  const { log, lines } = aLog();

  log.error({ err: anError() }, "A request failed.");

  const { msg, err } = JSON.parse(lines[0]);
  expect({ msg, ...err }).toMatchObject({ msg: "A request failed.", code: "23505", constraint: "members_email" });
  expect(err.frames[0]).toContain("log.test.ts");
});

test.for([
  ["with a message of ours", (log, error) => log.error({ err: error }, "A request failed.")],
  ["bare", (log, error) => log.error(error)],
  ["in a list", (log, error) => log.error([error])],
  ["with no message", (log, error) => log.error({ err: error })],
  ["with its own message", (log, error) => log.child({}).error({ err: error }, error.message)],
])("an error that is logged %s quotes nobody's data", ([, report]) => {
  const { log, lines } = aLog();

  report(log, anError());

  expect(lines).toEqual([expect.not.stringMatching(/Ada|ada@/)]);
});

test("a request's address is left out", () => {
  const { log, lines } = aLog();

  log.warn({ req: { url: "/files/a?signature=abc" } }, "Slow.");

  expect(lines).toEqual([expect.not.stringContaining("signature")]);
});
