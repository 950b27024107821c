import * as fc from "fast-check";
import { expect, test } from "vitest";
import { ANYONE_IN_HR, hasNobody, routeOf } from "./route.ts";

const HR = "anyone in HR";
const EMMA = { id: "emma", managerId: "mara", siteId: "milan" };

function aStep(kind, step = {}) {
  return { kind, personId: null, amountOver: null, ...step };
}

const HANNA = { id: "hanna", managerId: null, siteId: "milan", role: "hr", employed: true, managedSiteIds: [] };

function someCandidates({ active = ["emma", "mara", "otto", "hanna"], delegates = {}, ...candidates } = {}) {
  const people = new Map(active.map((id) => [id, { name: id, delegateId: delegates[id] ?? null }]));
  return { people, hr: [HANNA], fallbackId: null, ...candidates };
}

function route(steps, { requester = EMMA, amount = 0, ...candidates } = {}) {
  return routeOf(steps, { requester, amount }, someCandidates(candidates)).map(({ id }) => id ?? HR);
}

test("steps run in order", () => {
  expect(route([aStep("person", { personId: "otto" }), aStep("manager"), aStep("hr")])).toEqual(["otto", "mara", HR]);
});

test("a step from 500 runs at 500.00 and is skipped at 499.99", () => {
  const steps = [aStep("manager"), aStep("hr", { amountOver: 500_00 })];

  expect(route(steps, { amount: 500_00 })).toEqual(["mara", HR]);
  expect(route(steps, { amount: 499_99 })).toEqual(["mara"]);
});

test("the manager decides if every step is skipped", () => {
  expect(route([aStep("hr", { amountOver: 500_00 })], { amount: 20_00 })).toEqual(["mara"]);
});

test("a step that names the requester goes to HR", () => {
  expect(route([aStep("person", { personId: "emma" })])).toEqual([HR]);
});

test("the manager's step goes to HR for someone who has none", () => {
  expect(route([aStep("manager")], { requester: { id: "emma", managerId: null } })).toEqual([HR]);
});

test("a deactivated approver's step goes to HR", () => {
  expect(route([aStep("manager")], { active: ["emma", "hanna"] })).toEqual([HR]);
});

test("a delegate's own request goes to HR", () => {
  expect(route([aStep("manager")], { delegates: { mara: "emma" } })).toEqual([HR]);
});

test("the only HR member's HR step goes to their manager before the fallback", () => {
  expect(route([aStep("hr")], { requester: { id: "hanna", managerId: "mara" }, fallbackId: "otto" })).toEqual(["mara"]);
});

test("the only HR member's HR step goes to the fallback if they have no manager", () => {
  expect(route([aStep("hr")], { requester: { id: "hanna", managerId: null }, fallbackId: "otto" })).toEqual(["otto"]);
});

test("a step for HR has nobody only when the requester is all of HR", () => {
  expect(hasNobody(ANYONE_IN_HR, HANNA, someCandidates())).toBe(true);
  expect(hasNobody(ANYONE_IN_HR, HANNA, someCandidates({ hr: [HANNA, { ...HANNA, id: "otto" }] }))).toBe(false);
});

test.for([
  ["milan", false],
  ["turin", true],
])("with HR for %s beside her, the HR step of Hanna in Milan has nobody: %s", ([site, expected]) => {
  const siteHr = { id: "otto", role: "siteHr", employed: true, managedSiteIds: [site] };

  expect(hasNobody(ANYONE_IN_HR, HANNA, someCandidates({ hr: [HANNA, siteHr] }))).toBe(expected);
});

test("nobody is asked twice in a row", () => {
  expect(route([aStep("manager"), aStep("person", { personId: "mara" })])).toEqual(["mara"]);
});

test("every route has a step, and none of its steps is the requester's", async () => {
  const anyone = fc.constantFrom("emma", "mara", "otto", "hanna");
  const anyStep = fc.oneof(
    fc.constantFrom(aStep("manager"), aStep("hr"), aStep("hr", { amountOver: 1 })),
    anyone.map((personId) => aStep("person", { personId })),
  );
  const anyCompany = fc.record({
    requester: fc.record({ id: anyone, managerId: fc.option(anyone) }),
    active: fc.subarray(["emma", "mara", "otto", "hanna"]),
    delegates: fc.dictionary(anyone, anyone),
    fallbackId: fc.option(anyone),
  });

  await fc.assert(
    fc.property(fc.array(anyStep), anyCompany, (steps, company) => {
      expect(route(steps, company)).not.toEqual([]);
      expect(route(steps, company)).not.toContain(company.requester.id);
    }),
    { seed: 1 },
  );
});
