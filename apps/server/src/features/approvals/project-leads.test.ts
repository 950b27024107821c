import { refusalOf } from "@hr/testing/api-user";
import {
  aDelegation,
  approve,
  aWorkflow,
  DECIDE,
  REASSIGN_STEP,
  reject,
  roundsOf,
  stepOf,
  waitingFor,
  withdraw,
} from "@hr/testing/approvals";
import { noticesOf } from "@hr/testing/notifications";
import { aProject } from "@hr/testing/organisation";
import { changeRole, deactivate } from "@hr/testing/people";
import { aTimeEntry, SUBMIT_WEEK, timesheetOf } from "@hr/testing/timesheets";
import { expect } from "vitest";
import { test } from "../../../test/fixtures.ts";

const REVIEW = `query ($id: Id!) { timesheetReview(id: $id) { days { date } week { entries { projectName minutes } } } }`;
const HISTORY = `query ($subjectId: Id!, $stepId: Id) { approvalHistory(subjectId: $subjectId, stepId: $stepId) {
  stepToDecide rounds { title minutes steps { approverName projectNames comment } }
} }`;
const PREVIEW = `query ($draft: WorkflowInput!, $requesterId: Id!) {
  routePreview(draft: $draft, requesterId: $requesterId) { position approverName projectNames }
}`;

const GEMINI = { code: "GEM", name: "Gemini" };

const submit = (employee) => employee.send(SUBMIT_WEEK, { weekStart: "2027-03-01" });
const statusOf = async (employee) => (await timesheetOf(employee)).status;
const inboxOf = async (user) => (await user.send("{ inbox(waitingFor: me) { items { title minutes } } }")).items;

/** The employee's week: 2 h on Apollo, which their colleague leads, and 5 h on Gemini, by default the other manager's. */
async function aWeekForLeads(
  { hr, employee, colleague, otherManager },
  { kinds = ["lead"], geminiLead = otherManager } = {},
) {
  await aWorkflow(
    hr,
    "timesheet",
    kinds.map((kind) => ({ kind })),
  );
  const apollo = await aProject(hr, { leadId: colleague.id });
  const gemini = await aProject(hr, { ...GEMINI, leadId: geminiLead?.id });
  await aTimeEntry(employee, { projectId: apollo, minutes: 120 });
  await aTimeEntry(employee, { projectId: gemini, minutes: 300 });
  return { week: await submit(employee), apollo, gemini };
}

test("each lead's inbox shows only their project's hours", async ({ company }) => {
  await aWeekForLeads(company);

  expect(await inboxOf(company.colleague)).toEqual([{ title: "Apollo", minutes: 120 }]);
  expect(await inboxOf(company.otherManager)).toEqual([{ title: "Gemini", minutes: 300 }]);
});

test("a lead reads neither the week's other hours nor its attendance", async ({ company }) => {
  const { week } = await aWeekForLeads(company);

  expect(await company.colleague.send(REVIEW, { id: week })).toEqual({
    days: [],
    week: { entries: [{ projectName: "Apollo", minutes: 120 }] },
  });
});

test("a lead's history holds no total, project or comment of anyone else", async ({ company }) => {
  const { colleague, otherManager, manager } = company;
  const { week } = await aWeekForLeads(company, { kinds: ["lead", "manager"] });
  await approve(colleague, week);
  await approve(otherManager, week);
  await reject(manager, week, "Five hours on Gemini?");

  expect((await colleague.send(HISTORY, { subjectId: week })).rounds).toEqual([
    {
      title: "Apollo",
      minutes: 120,
      steps: [
        { approverName: "Carlo Colleague", projectNames: ["Apollo"], comment: "" },
        { approverName: "Mara Manager", projectNames: [], comment: "" },
      ],
    },
  ]);
});

test("a lead cannot decide another lead's hours", async ({ company }) => {
  const stepId = await stepOf(company.otherManager, (await aWeekForLeads(company)).week);

  expect((await refusalOf(company.colleague.send(DECIDE, { stepId, decision: "approved" }))).code).toBe("NOT_ALLOWED");
});

test("the next step is reached only when every lead has approved", async ({ company }) => {
  const { week } = await aWeekForLeads(company, { kinds: ["lead", "manager"] });

  await approve(company.otherManager, week);
  expect(await waitingFor(company.manager)).toEqual([]);
  await approve(company.colleague, week);

  expect(await inboxOf(company.manager)).toEqual([{ title: "", minutes: 420 }]);
});

test("leads who come after the manager are reached together", async ({ company }) => {
  const { week } = await aWeekForLeads(company, { kinds: ["manager", "lead"] });

  await approve(company.manager, week);

  expect([await waitingFor(company.colleague), await waitingFor(company.otherManager)]).toEqual([[week], [week]]);
});

test("two leads who approve at the same moment approve the week", async ({ company }) => {
  const { week } = await aWeekForLeads(company);

  await Promise.all([approve(company.colleague, week), approve(company.otherManager, week)]);

  expect(await statusOf(company.employee)).toBe("approved");
});

test("one lead's approval leaves the other's only notice unread", async ({ company }) => {
  await approve(company.colleague, (await aWeekForLeads(company)).week);

  expect(await noticesOf(company.colleague)).toMatchObject([{ read: true }]);
  expect(await noticesOf(company.otherManager)).toMatchObject([
    { text: "Timesheet from Emma Employee is waiting for you", read: false },
  ]);
});

test("one lead's rejection sends the whole week back", async ({ company }) => {
  await reject(company.colleague, (await aWeekForLeads(company)).week);

  expect(await statusOf(company.employee)).toBe("rejected");
  expect(await waitingFor(company.otherManager)).toEqual([]);
});

test("a week that is withdrawn and submitted again asks every lead afresh", async ({ company }) => {
  const { employee, colleague } = company;
  const { week, apollo } = await aWeekForLeads(company);
  await approve(colleague, week);
  await withdraw(employee, week);
  await aTimeEntry(employee, { projectId: apollo, minutes: 60 });

  await submit(employee);

  expect(await inboxOf(colleague)).toEqual([{ title: "Apollo", minutes: 180 }]);
});

test("a lead's delegate sees no more than the lead", async ({ company }) => {
  const { colleague, otherManager } = company;
  await aDelegation(colleague, otherManager);

  const { week } = await aWeekForLeads(company, { geminiLead: null });

  expect((await otherManager.send(REVIEW, { id: week })).week.entries).toEqual([
    { projectName: "Apollo", minutes: 120 },
  ]);
});

test("HR can decide for each lead in turn", async ({ company }) => {
  const { week } = await aWeekForLeads(company);

  await approve(company.hr, week);
  await approve(company.hr, week);

  expect(await statusOf(company.employee)).toBe("approved");
});

test("HR is not handed another lead's step when the one that they opened is decided", async ({ company }) => {
  const { week } = await aWeekForLeads(company);
  const stepId = await stepOf(company.colleague, week);

  await approve(company.colleague, week);

  expect((await company.hr.send(HISTORY, { subjectId: week, stepId })).stepToDecide).toBeNull();
});

test("a new lead takes over their project's waiting hours, and no others", async ({ company }) => {
  const { hr, colleague, otherManager } = company;
  const { week, gemini } = await aWeekForLeads(company, { geminiLead: colleague });

  await aProject(hr, { ...GEMINI, id: gemini, leadId: otherManager.id });

  expect(await inboxOf(otherManager)).toEqual([{ title: "Gemini", minutes: 300 }]);
  expect(await inboxOf(colleague)).toEqual([{ title: "Apollo", minutes: 120 }]);
  expect((await colleague.send(REVIEW, { id: week })).week.entries).toHaveLength(1);
});

test("hours that wait for HR go to a project's first lead", async ({ company }) => {
  const { hr, otherManager } = company;
  const { week, gemini } = await aWeekForLeads(company, { geminiLead: null });

  await aProject(hr, { ...GEMINI, id: gemini, leadId: otherManager.id });

  expect([await waitingFor(hr), await waitingFor(otherManager)]).toEqual([[], [week]]);
});

test("a step that HR has reassigned does not follow a new lead", async ({ company }) => {
  const { hr, manager, colleague, otherManager } = company;
  const { week, gemini } = await aWeekForLeads(company);
  await hr.send(REASSIGN_STEP, { stepId: await stepOf(otherManager, week), approverId: manager.id });

  await aProject(hr, { ...GEMINI, id: gemini, leadId: colleague.id });

  expect((await roundsOf(hr, week))[0].steps).toMatchObject([
    { approverName: "Carlo Colleague" },
    { approverName: "Mara Manager" },
  ]);
});

test("the hours of a lead who leaves go to HR", async ({ company }) => {
  await aWeekForLeads(company);

  await deactivate(company.hr, company.colleague);

  expect(await inboxOf(company.hr)).toEqual([{ title: "Apollo", minutes: 120 }]);
});

test("a lead who stops being a manager keeps their project's hours", async ({ company }) => {
  const { week } = await aWeekForLeads(company);

  await changeRole(company.hr, company.otherManager, "employee");

  expect(await waitingFor(company.otherManager)).toEqual([week]);
});

test("the preview names the leads of the person's latest week", async ({ company }) => {
  await aWeekForLeads(company, { kinds: ["manager"] });
  const draft = { subject: "timesheet", scope: "organisation", steps: [{ kind: "lead" }, { kind: "manager" }] };

  expect(await company.hr.send(PREVIEW, { draft, requesterId: company.employee.id })).toEqual([
    { position: 1, approverName: "Carlo Colleague", projectNames: ["Apollo"] },
    { position: 1, approverName: "Otto Other", projectNames: ["Gemini"] },
    { position: 2, approverName: "Mara Manager", projectNames: [] },
  ]);
});

test("only timesheets can go to project leads", async ({ company: { hr } }) => {
  expect((await refusalOf(aWorkflow(hr, "expense", [{ kind: "lead" }]))).code).toBe("LEAD_STEP_NEEDS_TIMESHEET");
});

test("a workflow asks the leads at most once", async ({ company: { hr } }) => {
  const refusal = await refusalOf(aWorkflow(hr, "timesheet", [{ kind: "lead" }, { kind: "lead" }]));

  expect(refusal).toMatchObject({ code: "LEAD_STEP_REPEATED", field: "steps[1].kind" });
});
