import { expect, test } from "vitest";
import { refusalOf } from "../../test/refusal-of.ts";
import { parseInput } from "../input/parse-input.ts";
import { checkWorkflow, workflowInput } from "./workflow.ts";

function aWorkflow(workflow) {
  return parseInput(workflowInput, { subject: "leave", scope: "organisation", ...workflow });
}

test("a manager may remove all of their team's steps", () => {
  expect(() => checkWorkflow(aWorkflow({ scope: "team", steps: [] }))).not.toThrow();
});

test("a step for a person must name one", () => {
  const workflow = aWorkflow({ steps: [{ kind: "manager" }, { kind: "person" }] });

  expect(refusalOf(() => checkWorkflow(workflow))).toMatchObject({ code: "REQUIRED", field: "steps[1].personId" });
});

test("a step for a role forgets the person that was picked before", () => {
  const { steps } = aWorkflow({ steps: [{ kind: "hr", personId: "00000000-0000-4000-8000-000000000001" }] });

  expect(steps).toEqual([{ kind: "hr", personId: null, amountOver: null }]);
});

test("leave has no amount for a step to start from", () => {
  const workflow = aWorkflow({ steps: [{ kind: "hr", amountOver: 500_00 }] });

  expect(refusalOf(() => checkWorkflow(workflow)).code).toBe("SUBJECT_HAS_NO_AMOUNT");
});
