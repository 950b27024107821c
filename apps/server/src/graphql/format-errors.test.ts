import { GraphQLError } from "graphql";
import { sql } from "kysely";
import { pino } from "pino";
import { expect } from "vitest";
import { test } from "../../test/fixtures.ts";
import { inOrganisation } from "../context/context.ts";
import { formatError } from "./format-errors.ts";

test("an unexpected error reaches the caller without its message", () => {
  const error = new GraphQLError("secret", { originalError: new Error('relation "secret" does not exist') });

  expect(formatError(error, { id: "5f3a9c1e", log: pino({ level: "silent" }) })).toEqual({
    message: "The server could not finish this request.",
    extensions: { code: "SERVER_FAULT", requestId: "5f3a9c1e" },
  });
});

test("an unknown field is named in the answer", async ({ company }) => {
  await expect(company.hr.send("{ nothing }")).rejects.toMatchObject({
    code: "BAD_REQUEST",
    message: expect.stringContaining('"nothing"'),
  });
});

test("an impossible date is the request's fault, also once its document is compiled", async ({ company }) => {
  const ask = () =>
    company.hr.send("query ($day: Date!) { timesheetWeek(weekStart: $day) { status } }", { day: "2027-02-31" });

  for (let asked = 0; asked < 3; asked++) await expect(ask()).rejects.toMatchObject({ code: "BAD_REQUEST" });
});

async function answerToFailing({ server, company }, statement) {
  const lines = [];
  const originalError = await inOrganisation(server.runtime, company.id, ({ db }) => statement.execute(db)).catch(
    (error) => error,
  );
  const { extensions } = formatError(new GraphQLError("Failed.", { originalError }), {
    log: pino({}, { write: (line) => lines.push(line) }),
  });
  return { code: extensions.code, logged: lines.map((line) => JSON.parse(line).err.code) };
}

test("a forgotten grant is a logged fault", async ({ server, company }) => {
  expect(await answerToFailing({ server, company }, sql`select from accounts`)).toEqual({
    code: "SERVER_FAULT",
    logged: ["42501"],
  });
});

test("a row for another organisation is not allowed, and is logged", async ({ server, company }) => {
  const insert = sql`insert into profiles (org_id, name) values (gen_random_uuid(), 'Sales')`;

  expect(await answerToFailing({ server, company }, insert)).toEqual({ code: "NOT_ALLOWED", logged: ["42501"] });
});

test("a reference to an unknown record is not allowed, and is logged", async ({ server, company }) => {
  const insert = sql`insert into projects (code, name, customer_id) values ('A', 'Apollo', gen_random_uuid())`;

  expect(await answerToFailing({ server, company }, insert)).toEqual({ code: "NOT_ALLOWED", logged: ["23503"] });
});
