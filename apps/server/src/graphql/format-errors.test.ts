import { GraphQLError } from "graphql";
import { pino } from "pino";
import { expect } from "vitest";
import { test } from "../../test/fixtures.ts";
import { formatError } from "./format-errors.ts";

test("an unexpected error reaches the caller without its message", () => {
  const error = new GraphQLError("secret", { originalError: new Error('relation "secret" does not exist') });

  expect(formatError(error, pino({ level: "silent" }))).toEqual({
    message: "The server could not finish this request.",
    extensions: { code: "SERVER_FAULT" },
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
