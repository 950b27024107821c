import { refusalOf } from "@hr/testing/api-user";
import { changePerson, deactivate, detailsOf, invite, RESEND_MAIL, UNSENT_MAIL } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";
import { failTries, subjectsTo } from "../../../test/mail.ts";
import { inOrganisation } from "../../context/context.ts";
import { markRefused } from "../../mail/unsent-mail.ts";

const statusOf = (hr, id) => detailsOf(hr, { id }, "status mailStatus");

async function aRefusedInvitation(server, hr) {
  const id = await invite(hr, { email: "nina@example.invalid" });
  await server.runJobs();
  return id;
}

test("an invitation is waiting until the mail server has taken it", async ({ server, company: { hr } }) => {
  const id = await invite(hr);
  const before = await statusOf(hr, id);

  await server.runJobs();

  expect([before.mailStatus, (await statusOf(hr, id)).mailStatus]).toEqual(["waiting", null]);
});

test.for([
  [1, { status: "invited", mailStatus: "delayed" }],
  [6, { status: "notInvited", mailStatus: "undelivered" }],
])(
  "after %i failed tries of their invitation, a person is %j",
  async ([tries, status], { server, company: { hr } }) => {
    const id = await invite(hr);

    await failTries(server, tries);

    expect(await statusOf(hr, id)).toEqual(status);
  },
);

test("HR finds the people whose address was refused", async ({ server, company: { hr } }) => {
  const id = await aRefusedInvitation(server, hr);

  expect(await hr.send(UNSENT_MAIL)).toEqual({ waiting: 0, delayed: 0, refused: 1, undelivered: 0 });
  expect(await hr.send("{ people(mailFailed: true) { items { id } } }")).toEqual({ items: [{ id }] });
});

test("inviting everyone repeats what an outage lost, but not what was refused", async ({ server, company: { hr } }) => {
  await aRefusedInvitation(server, hr);
  await invite(hr, { email: "otto@example.com" });
  await failTries(server, 6);

  expect(await hr.send("mutation { inviteEveryone }")).toBe(1);
  expect(await subjectsTo(server, "otto@example.com")).toEqual(["You are invited to Acme"]);
});

test.for([
  ["its address is corrected", (hr, person) => changePerson(hr, person, { email: "right@example.com" })],
  ["its reader is deactivated", deactivate],
])("a waiting invitation is dropped when %s", async ([, change], { server, company: { hr } }) => {
  const id = await invite(hr, { email: "wrong@example.com" });

  await change(hr, { id });

  expect(await subjectsTo(server, "wrong@example.com")).toEqual([]);
});

test("a refused invitation is sent again to the corrected address", async ({ server, company: { hr } }) => {
  const id = await aRefusedInvitation(server, hr);

  await hr.send(RESEND_MAIL, { id, email: "Nina@example.com" });

  expect(await subjectsTo(server, "nina@example.com")).toEqual(["You are invited to Acme"]);
  expect(await statusOf(hr, id)).toEqual({ status: "invited", mailStatus: null });
});

test("a stale form does not bring back an address that a colleague corrected", async ({ server, company: { hr } }) => {
  const id = await aRefusedInvitation(server, hr);
  await hr.send(RESEND_MAIL, { id, email: "nina@example.com" });

  const refusal = await refusalOf(hr.send(RESEND_MAIL, { id, email: "nina@example.invalid" }));

  expect(refusal.code).toBe("STALE_EDIT");
});

test("someone whose mailbox works again is told that they missed mail", async ({ server, company }) => {
  const { hr, employee } = company;
  await inOrganisation(server.runtime, company.id, ({ db }) => markRefused(db, employee.email));

  await hr.send(RESEND_MAIL, { id: employee.id, email: employee.email });

  expect(await subjectsTo(server, employee.email)).toContain("You may have missed e-mails from Acme");
});

test("the corrected address of someone who has joined waits for their code", async ({ server, company }) => {
  const { hr, employee } = company;
  await changePerson(hr, employee, { email: "emma@example.invalid" });
  await server.runJobs();

  await hr.send(RESEND_MAIL, { id: employee.id, email: "emma.new@example.com" });

  expect(await detailsOf(hr, employee, "email pendingEmail mailStatus")).toEqual({
    email: employee.email,
    pendingEmail: "emma.new@example.com",
    mailStatus: null,
  });
});
