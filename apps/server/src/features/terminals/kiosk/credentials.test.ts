import { findByBadge, findByPin } from "@hr/rules/terminals/kiosk/credentials";
import { refusalOf } from "@hr/testing/api-user";
import { aKiosk, aPin, ISSUE_PIN, PRINT_SITE_BADGES, REPLACE_BADGE, SYNC_KIOSK } from "@hr/testing/kiosks";
import { readPdf } from "@hr/testing/pdf-files";
import { changeTerms, deactivate } from "@hr/testing/people";
import { expect } from "vitest";
import { downloadExport } from "../../../../test/download-export.ts";
import { test as base } from "../../../../test/fixtures.ts";
import { aPrintedBadge } from "../../../../test/printed-badge.ts";
import { sendWithHeaders } from "../../../../test/send-with-headers.ts";

const test = base.extend("kiosk", ({ server, company }) => aKiosk(server.url, company));

test("a kiosk is told the given names of those who work at its site, and no others", async ({ company, kiosk }) => {
  const { hr, colleague, otherManager, siteIds } = company;
  await hr.send(PRINT_SITE_BADGES, { siteId: siteIds.Milan });
  await changeTerms(hr, colleague, { validFrom: "2027-01-01", siteId: siteIds.Turin });
  await deactivate(hr, otherManager);

  const { people } = await kiosk.send(SYNC_KIOSK);

  expect(people.map(({ givenName }) => givenName).toSorted()).toEqual(["Emma", "Hanna", "Mara"]);
});

test("a site's PDF has the badges of those who work there", async ({ server, company }) => {
  const { hr, colleague, siteIds } = company;
  await changeTerms(hr, colleague, { validFrom: "2027-01-01", siteId: siteIds.Turin });

  const file = await downloadExport(server, hr, await hr.send(PRINT_SITE_BADGES, { siteId: siteIds.Turin }));

  const [{ lines }] = await readPdf(file.bytes);
  expect(lines.join(" ")).toBe("Carlo Colleague Acme Acme · Turin 1 / 1");
});

test("printing again spoils no badge", async ({ server, company, kiosk }) => {
  const badge = await aPrintedBadge(server, company.hr, company.employee);

  await company.hr.send(PRINT_SITE_BADGES, { siteId: company.siteIds.Milan });

  expect(findByBadge(await kiosk.send(SYNC_KIOSK), badge)).toMatchObject({ givenName: "Emma" });
});

test("only the new badge works once a lost one is replaced", async ({ server, company: { hr, employee }, kiosk }) => {
  const lost = await aPrintedBadge(server, hr, employee);

  await hr.send(REPLACE_BADGE, { memberId: employee.id });

  const state = await kiosk.send(SYNC_KIOSK);
  expect(findByBadge(state, lost)).toBeUndefined();
  expect(findByBadge(state, await aPrintedBadge(server, hr, employee))).toMatchObject({ givenName: "Emma" });
});

test("a kiosk knows a person by their payroll number and the PIN that HR was shown", async ({ company, kiosk }) => {
  const pin = await aPin(company.hr, company.employee);

  expect(findByPin(await kiosk.send(SYNC_KIOSK), "17", pin)).toMatchObject({ givenName: "Emma" });
});

test("a PIN is not kept as the answer to its request", async ({ server, company: { hr, employee } }) => {
  await aPin(hr, employee);
  const send = () => sendWithHeaders(server, hr, { "idempotency-key": "one" }, ISSUE_PIN, { memberId: employee.id });

  expect(await send()).not.toEqual(await send());
});

test("someone with no number gets no PIN", async ({ company: { hr, employee } }) => {
  expect(await refusalOf(hr.send(ISSUE_PIN, { memberId: employee.id }))).toMatchObject({ code: "PIN_NEEDS_NUMBER" });
});
