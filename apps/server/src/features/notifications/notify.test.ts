import { approve, reject } from "@hr/testing/approvals";
import { aLeaveRequest } from "@hr/testing/leave";
import { CHOOSE_EMAIL_TOPICS, MARK_NOTICE_READ, MARK_NOTICES_READ, noticesOf } from "@hr/testing/notifications";
import { changePerson, deactivate } from "@hr/testing/people";
import { aSubmittedWeek } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { START, test } from "../../../test/fixtures.ts";

/** The e-mails about requests that have gone to a person. */
async function mailTo(server, { email }) {
  await server.runJobs();
  return server.mailer.sent.filter(({ to, text }) => to === email && text.includes("/requests/"));
}

async function unreadOf(user) {
  return (await user.send("{ noticeSummary { unread } }")).unread;
}

test("an e-mail is in its reader's language and links to the item", async ({ server, company }) => {
  const { hr, manager, employee } = company;
  await changePerson(hr, manager, { language: "it" });

  const week = await aSubmittedWeek(employee);

  expect(await mailTo(server, manager)).toMatchObject([
    {
      subject: "Foglio ore di Emma Employee da approvare",
      text: expect.stringContaining(`http://hr.example/requests/timesheet/${week}`),
    },
  ]);
});

test("e-mails about leave carry neither its category nor a comment", async ({ server, company }) => {
  const { manager, employee } = company;
  const leave = await aLeaveRequest(employee, { category: "Unpaid" });
  await reject(manager, leave, "See the doctor first.");

  const mail = [...(await mailTo(server, manager)), ...(await mailTo(server, employee))];

  expect(mail.map(({ text }) => text)).toEqual([
    `Leave request from Emma Employee is waiting for you\n\nhttp://hr.example/requests/leave/${leave}#member=${manager.id}`,
    `Leave request: Mara Manager rejected it (8 Mar 2027)\n\nhttp://hr.example/requests/leave/${leave}#member=${employee.id}`,
  ]);
});

test("with the mail server down, the notice still appears in the app", async ({ server, company }) => {
  await server.runJobs();
  server.mailer.down = true;

  await aSubmittedWeek(company.employee);

  expect(await mailTo(server, company.manager)).toEqual([]);
  expect(await unreadOf(company.manager)).toBe(1);
});

test("a topic that is switched off comes in the app only", async ({ server, company: { manager, employee } }) => {
  await manager.send(CHOOSE_EMAIL_TOPICS, { topics: ["decisions"] });

  await aSubmittedWeek(employee);

  expect(await mailTo(server, manager)).toEqual([]);
  expect(await unreadOf(manager)).toBe(1);
});

test("a topic that is left on still comes by e-mail", async ({ server, company: { manager, employee } }) => {
  await manager.send(CHOOSE_EMAIL_TOPICS, { topics: ["approvals"] });

  await aSubmittedWeek(employee);

  expect(await mailTo(server, manager)).toHaveLength(1);
});

test("a deactivated person gets no e-mail", async ({ server, company: { hr, manager, employee } }) => {
  const week = await aSubmittedWeek(employee);
  await deactivate(hr, employee);

  await approve(manager, week);

  expect(await mailTo(server, employee)).toEqual([]);
});

test("reading one notice leaves the others unread", async ({ company: { manager, employee, colleague } }) => {
  await aSubmittedWeek(employee);
  await aSubmittedWeek(colleague);
  const [{ id }] = await noticesOf(manager);

  await manager.send(MARK_NOTICE_READ, { id });

  expect(await noticesOf(manager)).toMatchObject([{ read: true }, { read: false }]);
});

test("marking all as read spares a notice that came after the list was shown", async ({ server, company }) => {
  await aSubmittedWeek(company.employee);
  server.setTime("2027-03-01T09:01:00+01:00");
  await aSubmittedWeek(company.colleague);

  await company.manager.send(MARK_NOTICES_READ, { upTo: START });

  expect(await noticesOf(company.manager)).toMatchObject([{ read: false }, { read: true }]);
});

test("a request that someone else decided is no longer unread", async ({ company: { hr, manager, employee } }) => {
  await approve(hr, await aSubmittedWeek(employee));

  expect(await unreadOf(manager)).toBe(0);
});
