import { expect, test } from "vitest";
import { writeXml } from "./xml.ts";

test("markup in a text or an attribute stays text", () => {
  const xml = String(writeXml({ Code: { "@number": '"7"', "#": "R&D <1>" } }));

  expect(xml).toContain('<Code number="&quot;7&quot;">R&amp;D &lt;1&gt;</Code>');
});

test("a character that XML cannot hold is left out", () => {
  expect(String(writeXml({ Code: "O\u000BRD\uD83D" }))).toContain("<Code>ORD</Code>");
});
