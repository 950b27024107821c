import { anApiKey } from "@hr/testing/api-keys";
import { apiUser } from "@hr/testing/api-user";
import { aKiosk } from "@hr/testing/kiosks";
import { describe, expect } from "vitest";
import { schema } from "../../src/schema.ts";
import { aCompany, aMember, test } from "../fixtures.ts";
import { subscribe } from "../subscribe.ts";
import { CALLERS } from "./answers.ts";
import { withEveryField } from "./every-field.ts";
import { keysFor } from "./keys.ts";

// Each file exports `operations`: by name, `{ answers, document, arrange?, variables? }`.
// `arrange(company, server)` makes the records. `variables(arranged, caller)` defaults to what it returned.
const files = import.meta.glob("./operations/*.ts", { eager: true, import: "operations" });
const operations = Object.assign({}, ...Object.values(files));

test("every query, mutation and subscription has its answers stated", () => {
  const roots = [schema.getQueryType(), schema.getMutationType(), schema.getSubscriptionType()];
  const names = roots.flatMap((root) => Object.keys(root.getFields()));

  expect(Object.keys(operations).toSorted()).toEqual(names.toSorted());
});

// A resolver could reach the database through its third parameter. `thumbnailLink` takes it only to sign a link.
test("a nested field can show only what its operation has checked and loaded", () => {
  const nestedTypes = Object.values(schema.getTypeMap()).filter(
    ({ name }) => !/^(Query$|Mutation$|Subscription$|__)/.test(name),
  );

  const fields = nestedTypes.flatMap((type) => Object.values(type.getFields?.() ?? {}));

  expect(fields.filter(({ resolve }) => resolve?.length > 2).map(({ name }) => name)).toEqual(["thumbnailLink"]);
});

describe.for(Object.entries(operations))("%s", ([operationName, operation]) => {
  test("gives each caller the stated answer", async ({ server }) => {
    const outsider = (await aCompany(server, { name: "Elsewhere" })).hr;
    const keys = keysFor(operationName, operation);
    const answers = {};
    let scene = null;

    // Keys come first. Most are refused, and so need no records of their own.
    for (const name of [...Object.keys(keys), ...CALLERS]) {
      scene ??= await arrange(server, operation);
      const { company, arranged } = scene;
      const usual = { ...company, anonymous: apiUser(server.url), owner: company.employee, outsider };
      const key = keys[name];
      const caller = key
        ? await anApiKey(server.url, key.isOutsiders ? outsider : company.hr, { name, permissions: key.permissions })
        : (usual[name] ?? (await addCaller(server, company, name)));
      const variables = operation.variables ? await operation.variables(arranged, caller) : arranged;
      answers[name] = await answerTo(
        call(server, caller, withEveryField(operation.document), variables),
        key ? callerLike(key, operation) : name,
        company,
      );
      // A mutation that went through has used its records up.
      if (answers[name] && operation.document.trim().startsWith("mutation")) scene = null;
    }

    const keyAnswers = Object.fromEntries(Object.entries(keys).map(([name, { answer }]) => [name, answer]));
    expect(answers).toEqual({ ...keyAnswers, ...operation.answers });
  });
});

async function arrange(server, operation) {
  const company = await aCompany(server);
  return { company, arranged: await operation.arrange?.(company, server) };
}

function addCaller(server, company, name) {
  return name === "kiosk" ? aKiosk(server.url, company) : aMember(server, company, name);
}

/** The caller whose refusal a key shares. A subscription takes nothing but a session. */
function callerLike(key, { document }) {
  if (document.startsWith("subscription")) return "anonymous";
  return key.isOutsiders ? "outsider" : "hr";
}

async function call(server, caller, document, variables) {
  if (!document.startsWith("subscription")) return caller.send(document, variables);
  const events = subscribe(server, caller, document);
  return events.next().finally(() => events.stop());
}

/** True for success and false for the expected refusal. Anything else is given in words, and so fails the test. */
async function answerTo(result, name, company) {
  try {
    const shown = JSON.stringify(await result);
    const ours = [
      company.id,
      ...Object.values(company.siteIds),
      ...Object.values(company).flatMap((person) => person.id ?? []),
    ];
    return name === "outsider" && ours.some((id) => shown.includes(id)) ? "sees this company" : true;
  } catch (error) {
    const hasNoSession = name === "anonymous" || name === "kiosk";
    return error.code === (hasNoSession ? "NOT_SIGNED_IN" : "NOT_ALLOWED") ? false : error.message;
  }
}
