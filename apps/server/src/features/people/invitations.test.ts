import { signInByCode } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import { importFile } from "@hr/testing/imports";
import { aLeaveRequest } from "@hr/testing/leave";
import { changePerson, detailsOf, invite, INVITE_AGAIN } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";
import { subjectsTo } from "../../../test/mail.ts";

const INVITE_EVERYONE = "mutation { inviteEveryone }";

test("an invitation is written in its reader's language", async ({ server, company: { hr } }) => {
  await invite(hr, { email: "nina@example.com", language: "it" });

  expect(await subjectsTo(server, "nina@example.com")).toEqual(["Hai un invito da Acme"]);
});

test("an address is taken whatever its letter case", async ({ company: { hr, employee } }) => {
  const refusal = await refusalOf(invite(hr, { email: employee.email.toUpperCase() }));

  expect(refusal).toMatchObject({ code: "EMAIL_TAKEN", field: "email" });
});

test("someone who has not joined can be invited again", async ({ server, company: { hr } }) => {
  const id = await invite(hr, { email: "nina@example.com" });

  await hr.send(INVITE_AGAIN, { id });

  expect(await subjectsTo(server, "nina@example.com")).toHaveLength(2);
});

test("someone who has joined cannot be invited again", async ({ company: { hr, employee } }) => {
  expect(await refusalOf(hr.send(INVITE_AGAIN, { id: employee.id }))).toMatchObject({ code: "NOT_INVITABLE" });
});

test("correcting an address takes the invitation from the wrong one", async ({ server, company: { hr } }) => {
  const nina = { id: await invite(hr, { email: `wrong.${hr.email}` }) };

  await changePerson(hr, nina, { email: `right.${hr.email}` });

  const stranger = await signInByCode(server, `wrong.${hr.email}`);
  expect(await stranger.send("{ viewer { memberships { role } } }")).toEqual({ memberships: [] });
  expect(await detailsOf(hr, nina, "status")).toEqual({ status: "notInvited" });
});

test("an import e-mails nobody", async ({ server, company: { hr } }) => {
  await importFile(hr, "importPeople", "Name,E-mail\nAnna,anna@x.it");

  expect(await subjectsTo(server, "anna@x.it")).toEqual([]);
});

test("a notice is not e-mailed to someone who has yet to be invited", async ({ server, company: { hr, employee } }) => {
  await importFile(hr, "importPeople", `Name,E-mail,Manager\nBea,bea@x.it,\n${employee.name},${employee.email},Bea`);

  await aLeaveRequest(employee);

  expect(await subjectsTo(server, "bea@x.it")).toEqual([]);
});

test("inviting everyone twice sends each imported person one e-mail", async ({ server, company: { hr } }) => {
  await importFile(hr, "importPeople", "Name,E-mail\nAnna,anna@x.it\nLuca,luca@x.it");

  const counts = [await hr.send(INVITE_EVERYONE), await hr.send(INVITE_EVERYONE)];

  expect(counts).toEqual([2, 0]);
  expect(await subjectsTo(server, "anna@x.it")).toEqual(["You are invited to Acme"]);
});

test("inviting everyone leaves out those who have left", async ({ company: { hr } }) => {
  await importFile(
    hr,
    "importPeople",
    "Name,E-mail,Hired,End date\nAnna,anna@x.it,2020-01-01,2027-02-28\nLuca,luca@x.it",
  );

  expect(await hr.send(INVITE_EVERYONE)).toBe(1);
});
