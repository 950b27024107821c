import { hash, randomUUID } from "node:crypto";
import { apiUser } from "@hr/testing/api-user";
import { aCustomer, aProject } from "@hr/testing/organisation";
import { aBankAccount, savePayer } from "@hr/testing/reimbursements";

/** All that happens is dated in this month, which is over. */
export const MONTH = { start: "2026-11-01", end: "2026-11-30" };
export const MONDAYS = ["2026-11-02", "2026-11-09", "2026-11-16", "2026-11-23"];

const EMPLOYEES = 17;

/** The same seed gives the same choices. */
function diceOf(seed: string) {
  let throws = 0;
  const below = (limit: number) => hash("sha256", `${seed} ${throws++}`, "buffer").readUInt32BE() % limit;
  return { below, pick: (choices) => choices[below(choices.length)] };
}

/** Loses the reply to one mutation in five, and sends it again with the same key, as the apps do. */
function lossyFetch(dice) {
  return async (url, request) => {
    if (!String(request.body).includes('"mutation')) return fetch(url, request);
    const attempt = { ...request, headers: { ...request.headers, "idempotency-key": randomUUID() } };
    if (dice.below(5) > 0) return fetch(url, attempt);

    const lost = await fetch(url, attempt);
    return (await lost.clone().text()).includes("SERVER_FAULT") ? lost : fetch(url, attempt);
  };
}

/** Twenty people, two customers and their projects, and the drill's own books of what the server has accepted. */
export async function aFirm({ database, installation, company }) {
  function actor(person, seed: string) {
    return { ...apiUser(installation.url, person, lossyFetch(diceOf(`${seed}'s network`))), dice: diceOf(seed) };
  }

  const employees = [];
  for (let number = 1; number <= EMPLOYEES; number++) {
    const employee = actor(await database.anEmployee(company), `employee ${number}`);
    await aBankAccount(employee);
    employees.push(employee);
  }

  await savePayer(company.hr);
  const projects = [];
  for (const name of ["Apollo", "Gemini"]) {
    const project = { name, code: name, customerId: await aCustomer(company.hr, { name: `${name} Ltd` }) };
    projects.push({ ...project, id: await aProject(company.hr, project) });
  }

  return {
    employees,
    manager: actor(company.manager, "manager"),
    hr: actor(company.hr, "HR"),
    finance: actor(await database.aMember(company, { role: "finance" }), "Finance"),
    projects,
    siteId: company.siteIds.Milan,
    books: { expenses: [], trips: [], leaveIds: [], repayments: [], statementIds: [] },
  };
}
