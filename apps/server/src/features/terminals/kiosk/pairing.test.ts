import { randomUUID } from "node:crypto";
import { apiUser, refusalOf } from "@hr/testing/api-user";
import { addKiosk, aKiosk, KIOSKS, PAIR_KIOSK, REVOKE_KIOSK, SYNC_KIOSK } from "@hr/testing/kiosks";
import { expect } from "vitest";
import { aMember, test } from "../../../../test/fixtures.ts";

function pair(server, code, pairingId = randomUUID()) {
  return apiUser(server.url).send(PAIR_KIOSK, { code, pairingId });
}

test("a code pairs only one device", async ({ server, company }) => {
  const { code } = await addKiosk(company);
  await pair(server, code);

  expect(await refusalOf(pair(server, code))).toMatchObject({ code: "PAIRING_CODE_WRONG" });
});

test("a device whose answer was lost can use its code again", async ({ server, company }) => {
  const { code } = await addKiosk(company);
  const pairingId = randomUUID();
  const token = await pair(server, code, pairingId);

  expect(await pair(server, code, pairingId)).toBe(token);
});

test("a code expires after ten minutes", async ({ server, company }) => {
  const { code } = await addKiosk(company);

  server.setTime("2027-03-01T09:10:00+01:00");

  expect(await refusalOf(pair(server, code))).toMatchObject({ code: "PAIRING_CODE_WRONG" });
});

test("HR sees when a kiosk last synced, and what it could not deliver", async ({ server, company }) => {
  const kiosk = await aKiosk(server.url, company);
  server.setTime("2027-03-01T12:00:00Z");

  await kiosk.send("mutation { syncKiosk(refusedPunches: 2) { id } }");

  expect((await company.hr.send(KIOSKS)).items).toEqual([
    { name: "Gate", siteName: "Milan", syncedAt: "2027-03-01T12:00:00.000Z", refusedPunches: 2 },
  ]);
});

test("site HR's list holds only their sites' kiosks", async ({ server, company }) => {
  await addKiosk(company, "Milan");
  await addKiosk(company, "Turin");

  const { items } = await (await aMember(server, company, "siteHr")).send(KIOSKS);

  expect(items).toMatchObject([{ siteName: "Milan" }]);
});

test("a revoked kiosk's token stops at once", async ({ server, company }) => {
  const kiosk = await aKiosk(server.url, company);

  await company.hr.send(REVOKE_KIOSK, { id: kiosk.id });

  expect(await refusalOf(kiosk.send(SYNC_KIOSK))).toMatchObject({ code: "SESSION_REVOKED" });
});

test("a token that is altered to name another kiosk is refused", async ({ server, company }) => {
  const [milan, turin] = [await aKiosk(server.url, company), await aKiosk(server.url, company, "Turin")];

  const altered = apiUser(server.url, { token: milan.token.replace(milan.id, turin.id) });

  expect(await refusalOf(altered.send(SYNC_KIOSK))).toMatchObject({ code: "NOT_SIGNED_IN" });
});
