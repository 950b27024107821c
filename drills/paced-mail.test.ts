import { SEND_CODE } from "@hr/testing/accounts";
import { importFile } from "@hr/testing/imports";
import { UNSENT_MAIL } from "@hr/testing/people";
import { expect } from "vitest";
import { test } from "./rig/fixtures.ts";

const MICROSOFT_365 = { SMTP_MESSAGES_PER_MINUTE: "30", SMTP_CONNECTIONS: "3" };

test("two servers invite everyone within the provider's limits, and codes pass the invitations", async ({
  installation,
  company: { hr },
}) => {
  const { mail, startServer } = installation;
  await Promise.all([startServer("all", MICROSOFT_365), startServer("all", MICROSOFT_365)]);
  const people = Array.from({ length: 26 }, (_, number) => ({ email: `person${number}@example.com` }));
  await importFile(hr, "importPeople", ["Name,E-mail", ...people.map(({ email }) => `Ada New,${email}`)].join("\n"));

  await hr.send("mutation { inviteEveryone }");
  await expect.poll(mail.mostInAMinute).toBeGreaterThanOrEqual(15);
  await Promise.all(people.slice(-6).map((person) => hr.send(SEND_CODE, person)));
  const { waiting } = await hr.send(UNSENT_MAIL);
  await expect.poll(() => hr.send(UNSENT_MAIL)).toEqual({ waiting: 0, delayed: 0, refused: 0, undelivered: 0 });

  expect(waiting).toBeGreaterThan(0);
  expect(people.flatMap(mail.subjectsTo).filter((subject) => !subject.endsWith("code"))).toHaveLength(26);
  expect(mail.mostInAMinute()).toBeLessThanOrEqual(30);
  expect(mail.mostConnections).toBeLessThanOrEqual(3);
});
