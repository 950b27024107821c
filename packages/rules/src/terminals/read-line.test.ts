import { expect, test } from "vitest";
import { orRefusal } from "../refusals/or-refusal.ts";
import { ZKTECO } from "./punch-layout.ts";
import { lineReader } from "./read-line.ts";

const at = (from: number, to = from) => ({ from, to });

function read(line, layout = {}) {
  const columns = { codeKind: "badge", code: at(1), date: at(2), dateOrder: "dayFirst", times: [at(3)] };
  const { code, punches = [] } = orRefusal(() => lineReader({ ...columns, ...layout })(line));
  const shown = punches.flatMap(({ shownAt, pressed }) => [new Date(shownAt).toISOString().slice(0, 19), pressed]);
  return [code, ...shown].filter(Boolean).join(" ");
}

test("ZKTeco's status for the start of a break is an Out", () => {
  expect(read(["      314", "2027-04-06 12:01:30", "1", "2", "4", "0"], ZKTECO)).toBe("314 2027-04-06T12:01:30 out");
});

test("a fixed-width line is read by its positions", () => {
  const direction = { ...at(15), inValues: ["E"], outValues: ["U"] };
  const layout = { code: at(1, 6), date: at(7, 14), times: [at(16, 19)], direction };

  expect(read("00031406042027U1730", layout)).toBe("314 2027-04-06T17:30:00 out");
});

test.for([
  ["060427", "1730", "dayFirst"],
  ["6.4.2027", "17.30", "dayFirst"],
  ["04/06/27", "5:30 PM", "monthFirst"],
  ["270406", "173000", "yearFirst"],
  ["2027-04-06T17:30:00", "2027-04-06T17:30:00", "dayFirst"],
  ["20270406173000", "20270406173000", "yearFirst"],
])("%s and %s are half past five on 6 April", ([date, time, dateOrder]) => {
  expect(read(["7", date, time], { dateOrder })).toBe("7 2027-04-06T17:30:00");
});

test("an Out that is earlier than the In beside it is on the next day", () => {
  expect(read(["7", "06/04/2027", "22:00", "06:00", "", "-"], { times: [at(3), at(4), at(5), at(6)] })).toBe(
    "7 2027-04-06T22:00:00 in 2027-04-07T06:00:00 out",
  );
});

test.for([
  ["LINE_WITHOUT_PERSON", "", "060427", "0900"],
  ["LINE_WITHOUT_DATE", "7", "310227", "0900"],
  ["LINE_WITHOUT_DATE", "7", "20427", "0900"],
  ["LINE_WITHOUT_TIME", "7", "060427", "0960"],
  ["LINE_WITHOUT_TIME", "7", "060427", "09:00:00+01:00"],
])("%s refuses the line %j %j %j", ([code, ...line]) => {
  expect(read(line)).toBe(code);
});
