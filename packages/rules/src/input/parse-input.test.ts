import { expect, test } from "vitest";
import { z } from "zod";
import { refusalOf } from "../../test/refusal-of.ts";
import { checkDate, dateField, emailField, nameField } from "./fields.ts";
import { parseInput } from "./parse-input.ts";

test("an e-mail address is trimmed and put in lower case", () => {
  expect(parseInput(emailField, " Ada@Example.COM ")).toBe("ada@example.com");
});

test("a fault in a list names its row and field", () => {
  const schema = z.object({ sites: z.array(z.object({ city: nameField })) });

  const refusal = refusalOf(() => parseInput(schema, { sites: [{ city: "Milan" }, { city: " " }] }));

  expect(refusal).toMatchObject({ code: "REQUIRED", field: "sites[1].city" });
});

test("text that is too long is refused with its limit", () => {
  const refusal = refusalOf(() => parseInput(nameField, "a".repeat(121)));

  expect(refusal).toMatchObject({ code: "TEXT_TOO_LONG", values: { limit: 120 } });
});

test("text with a NUL character is refused", () => {
  expect(refusalOf(() => parseInput(nameField, "a\0b")).code).toBe("INVALID_VALUE");
});

test("a date that does not exist is refused", () => {
  expect(refusalOf(() => parseInput(dateField, "2027-02-31")).code).toBe("INVALID_VALUE");
});

test.for([
  ["0027-01-08", "YEAR_OUT_OF_RANGE"],
  ["", "REQUIRED"],
])("the date “%s” is refused beside its field as %s", ([date, code]) => {
  expect(refusalOf(() => checkDate(date, "end"))).toMatchObject({ code, field: "end" });
});
