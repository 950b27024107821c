import { KEY_PERMISSION_TABLE } from "@hr/rules/api-keys/key-permissions";
import { anApiKey, apiKeysOf, CREATE_API_KEY, REVOKE_API_KEY, SEND_PUNCHES } from "@hr/testing/api-keys";
import { apiUser, refusalOf } from "@hr/testing/api-user";
import { aProject, auditOf, SAVE_CUSTOMER } from "@hr/testing/organisation";
import { EXPORT_ATTENDANCE } from "@hr/testing/payroll";
import { changePerson, changeRole, deactivate, REACTIVATE } from "@hr/testing/people";
import { expect } from "vitest";
import { downloadExport } from "../../../test/download-export.ts";
import { test } from "../../../test/fixtures.ts";
import { placesHolding } from "../../../test/places-holding.ts";
import { sendWithHeaders } from "../../../test/send-with-headers.ts";
import { schema } from "../../schema.ts";
import { warnOfEndingKeysJob } from "./warn-of-ending-keys.ts";

const LATEST_ENTRY = `query ($search: String! = "") {
  auditEntries(search: $search, page: { limit: 1 }) { items { actorName callerName byApiKey summary } }
}`;

function answerTo(key) {
  return key.send(SEND_PUNCHES).then(
    () => "works",
    ({ code }) => code,
  );
}

async function aSecondHr({ hr, otherManager }) {
  await changeRole(hr, otherManager, "hr");
  return otherManager;
}

async function noticesOf(user) {
  return (await user.send("{ notices { items { text } } }")).items.map(({ text }) => text);
}

test("the token is stored nowhere, also when the request has an idempotency key", async ({ server, company }) => {
  const { createApiKey } = await sendWithHeaders(server, company.hr, { "idempotency-key": "1" }, CREATE_API_KEY);

  expect(await placesHolding(server, [createApiKey.token.slice(6, -4)])).toEqual([]);
});

test("a repeated request makes no second key", async ({ company: { hr } }) => {
  await hr.send(CREATE_API_KEY);

  expect(await refusalOf(hr.send(CREATE_API_KEY))).toMatchObject({ code: "API_KEY_NAME_TAKEN", field: "name" });
});

test("a key needs a permission", async ({ company: { hr } }) => {
  const refusal = await refusalOf(hr.send(CREATE_API_KEY, { permissions: [] }));

  expect(refusal).toMatchObject({ code: "REQUIRED", field: "permissions" });
});

test("a key lasts two years at most", async ({ company: { hr } }) => {
  expect(await refusalOf(hr.send(CREATE_API_KEY, { days: 731 }))).toMatchObject({ code: "NUMBER_TOO_BIG" });
});

test("a mistyped token is no key", async ({ server, company }) => {
  const { token } = await anApiKey(server.url, company.hr);

  expect(await answerTo(apiUser(server.url, { token: token.slice(0, -1) }))).toBe("NOT_SIGNED_IN");
});

test("a key works until its last day ends in the company's zone", async ({ server, company }) => {
  const key = await anApiKey(server.url, company.hr, { days: 1 });

  server.setTime("2027-03-02T23:59:00+01:00");
  expect(await answerTo(key)).toBe("works");
  server.setTime("2027-03-03T00:00:00+01:00");
  expect(await answerTo(key)).toBe("API_KEY_EXPIRED");
});

test("a key that anyone in HR revokes stops at once", async ({ server, company }) => {
  const key = await anApiKey(server.url, company.hr);

  await (await aSecondHr(company)).send(REVOKE_API_KEY, { id: key.id });

  expect(await answerTo(key)).toBe("API_KEY_REVOKED");
});

test("revoking twice is recorded once", async ({ server, company: { hr } }) => {
  const { id } = await anApiKey(server.url, hr);

  await hr.send(REVOKE_API_KEY, { id });
  await hr.send(REVOKE_API_KEY, { id });

  expect(await auditOf(hr, "Revoked")).toHaveLength(1);
});

test("a refused call counts as the last use", async ({ server, company: { hr } }) => {
  const key = await anApiKey(server.url, hr);
  await answerTo(key);
  server.setTime("2027-03-02T10:00:00Z");

  await refusalOf(key.send("{ people { nextOffset } }"));

  expect(await apiKeysOf(hr)).toMatchObject([{ lastUsedAt: "2027-03-02T10:00:00.000Z" }]);
});

test("an alias opens no other operation", async ({ server, company }) => {
  const key = await anApiKey(server.url, company.hr);

  expect(await refusalOf(key.send("mutation { sendPunches: inviteEveryone }"))).toMatchObject({ code: "NOT_ALLOWED" });
});

test("the only mutations open to any key touch no rights, accounts, decisions or money", () => {
  const opened = Object.values(KEY_PERMISSION_TABLE).flatMap(({ operations }) => operations);

  const mutations = opened.filter((name) => name in schema.getMutationType().getFields());

  expect(mutations).toEqual(["sendPunches", "exportAttendance", "saveProject", "saveCustomer"]);
});

test("a key cannot choose a project's lead, who approves hours", async ({ server, company: { hr, employee } }) => {
  const key = await anApiKey(server.url, hr, { permissions: ["saveProjects"] });

  const refusal = await refusalOf(aProject(key, { leadId: employee.id }));

  expect(refusal).toMatchObject({ code: "PROJECT_LEAD_BY_KEY", field: "leadId" });
});

test("the audit log names the key and its maker, and is searched by the key's name", async ({ server, company }) => {
  await aProject(await anApiKey(server.url, company.hr, { name: "Planner", permissions: ["saveProjects"] }));

  const { items } = await company.hr.send(LATEST_ENTRY, { search: "planner" });

  expect(items).toMatchObject([{ actorName: "Hanna Human", callerName: "Planner", byApiKey: true }]);
});

test("a file that a key downloads is audited as the key's", async ({ server, company: { hr } }) => {
  const key = await anApiKey(server.url, hr, { name: "Payroll", permissions: ["readPayroll"] });

  const { name } = await downloadExport(server, key, await key.send(EXPORT_ATTENDANCE));

  expect((await hr.send(LATEST_ENTRY)).items).toMatchObject([{ callerName: "Payroll", summary: `Downloaded ${name}` }]);
});

test("a key cannot fetch its maker's export", async ({ server, company: { hr } }) => {
  const key = await anApiKey(server.url, hr, { permissions: ["readPayroll"] });

  const download = downloadExport(server, key, await hr.send(EXPORT_ATTENDANCE));

  expect(await refusalOf(download)).toMatchObject({ code: "NOT_ALLOWED" });
});

test("each key has idempotency keys of its own", async ({ server, company: { hr } }) => {
  const one = await anApiKey(server.url, hr, { name: "One", permissions: ["saveProjects"] });
  const other = await anApiKey(server.url, hr, { name: "Other", permissions: ["saveProjects"] });
  const add = (key, name) =>
    sendWithHeaders(server, key, { "idempotency-key": "1" }, SAVE_CUSTOMER, { input: { name, active: true } });

  await add(one, "Globex");
  await add(one, "Repeated");
  await add(other, "Initech");

  expect((await hr.send("{ customers { items { name } } }")).items).toEqual([{ name: "Globex" }, { name: "Initech" }]);
});

test("everyone in HR is told of a new key", async ({ server, company }) => {
  const second = await aSecondHr(company);

  await anApiKey(server.url, company.hr);

  expect(await noticesOf(second)).toContain("Hanna Human made the API key Gate");
});

test("a key ends for good when its maker loses the role", async ({ server, company }) => {
  const maker = await aSecondHr(company);
  const key = await anApiKey(server.url, maker);

  await changeRole(company.hr, maker, "manager");
  await changeRole(company.hr, maker, "hr");

  expect(await answerTo(key)).toBe("API_KEY_REVOKED");
});

test("a key ends for good when its maker is deactivated", async ({ server, company }) => {
  const maker = await aSecondHr(company);
  const key = await anApiKey(server.url, maker);

  await deactivate(company.hr, maker);
  await company.hr.send(REACTIVATE, { id: maker.id, sameEmployment: true });

  expect(await answerTo(key)).toBe("API_KEY_REVOKED");
});

test("HR is told that a leaver's key has ended, and their own goes on", async ({ server, company }) => {
  const maker = await aSecondHr(company);
  await anApiKey(server.url, maker);
  const own = await anApiKey(server.url, company.hr, { name: "Own" });

  await deactivate(company.hr, maker);

  expect(await noticesOf(company.hr)).toContainEqual(expect.stringContaining("The API key Gate was revoked"));
  expect(await answerTo(own)).toBe("works");
});

test("a key stops after its maker's last day, before any job has run", async ({ server, company }) => {
  const maker = await aSecondHr(company);
  const key = await anApiKey(server.url, maker);
  await changePerson(company.hr, maker, { leavingDate: "2027-03-05" });

  server.setTime("2027-03-06T00:00:00+01:00");

  expect(await answerTo(key)).toBe("API_KEY_EXPIRED");
});

test("HR is warned once, two weeks before a key's last day", async ({ server, company: { id, hr } }) => {
  await anApiKey(server.url, hr, { days: 30 });
  const warningsByDay = [];

  for (const day of ["2027-03-16", "2027-03-17", "2027-03-18"]) {
    server.setTime(`${day}T06:10:00Z`);
    await warnOfEndingKeysJob.run({ runtime: server.runtime, orgId: id }, null);
    warningsByDay.push((await noticesOf(hr)).filter((text) => text.includes("stops working")).length);
  }

  expect(warningsByDay).toEqual([0, 1, 1]);
});
