import { expect, test } from "vitest";
import { stagesOf } from "./stages.ts";

const EMMA = { id: "emma", managerId: "mara", siteId: "milan" };
const HANNA = { id: "hanna", managerId: null, siteId: "milan", role: "hr", employed: true, managedSiteIds: [] };

/** Each stage's steps, as "who" or "who: their projects". `leads` names the lead of each project in the week. */
function stages(kinds, leads, { hasHoursWithoutProject = false, delegates = {} } = {}) {
  const steps = kinds.map((kind) => ({ kind, personId: null, amountOver: null }));
  const projects = Object.entries(leads).map(([name, leadId]) => ({ id: name, name, leadId, minutes: 60 }));
  const active = ["emma", "mara", "otto", "carlo", "hanna"];
  const people = new Map(active.map((id) => [id, { name: id, delegateId: delegates[id] ?? null }]));
  const request = { requester: EMMA, amount: 0, hours: { projects, hasHoursWithoutProject } };
  return stagesOf(steps, request, { people, hr: [HANNA], fallbackId: null }).map((stage) =>
    stage.map((step) => [step.id ?? "HR", step.projects.map(({ name }) => name).join(" ")].filter(Boolean).join(": ")),
  );
}

test("the leads share one stage, at their place in the workflow", () => {
  expect(stages(["manager", "lead", "hr"], { Apollo: "otto", Gemini: "carlo" })).toEqual([
    ["mara"],
    ["otto: Apollo", "carlo: Gemini"],
    ["HR"],
  ]);
});

test("the lead of two projects is asked once", () => {
  expect(stages(["lead"], { Apollo: "otto", Gemini: "otto" })).toEqual([["otto: Apollo Gemini"]]);
});

test.for([
  ["is missing", null],
  ["is the requester", "emma"],
  ["has left", "lena"],
])("hours go to HR when their lead %s", ([, leadId]) => {
  expect(stages(["lead"], { Apollo: leadId, Gemini: "otto" })).toEqual([["HR: Apollo", "otto: Gemini"]]);
});

test("hours go to HR when the requester stands in for their lead", () => {
  expect(stages(["lead"], { Apollo: "otto" }, { delegates: { otto: "emma" } })).toEqual([["HR: Apollo"]]);
});

test("a lead who decides the whole week as its manager is not asked twice", () => {
  expect(stages(["lead", "manager"], { Apollo: "mara", Gemini: "otto" })).toEqual([["otto: Gemini"], ["mara"]]);
});

test("hours without a project bring in the manager when only leads would decide", () => {
  expect(stages(["lead"], { Apollo: "otto" }, { hasHoursWithoutProject: true })).toEqual([["otto: Apollo"], ["mara"]]);
});

test("a week without projects skips the leads", () => {
  expect(stages(["lead", "hr"], {}, { hasHoursWithoutProject: true })).toEqual([["HR"]]);
});
