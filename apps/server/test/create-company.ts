import { randomUUID } from "node:crypto";
import { onBehalfOf } from "../src/context/context.ts";
import { startSession } from "../src/features/accounts/sessions.ts";
import { ensureAccount } from "../src/features/accounts/sign-in-with-code.ts";
import { createOrganisation } from "../src/features/organisation/create-organisation.ts";
import { invitePerson } from "../src/features/people/invite-person.ts";

const HIRE_DATE = "2020-01-01";

const INVITED = {
  manager: { name: "Mara Manager", role: "manager" },
  employee: { name: "Emma Employee", role: "employee", reportsTo: "manager" },
  colleague: { name: "Carlo Colleague", role: "employee", reportsTo: "manager" },
  otherManager: { name: "Otto Other", role: "manager" },
  consultant: { name: "Paola Payroll", role: "payroll" },
};

/** Gives a token. By default its session starts far ahead, to outlast any time that a test sets. */
export async function signInOnPhone(runtime, email: string, startedAt = "2100-01-01") {
  const accountId = await ensureAccount(runtime, email);
  const { token } = await startSession(
    { ...runtime, clock: () => new Date(startedAt) },
    { accountId, device: { client: "mobile", name: "Test phone" }, provedByCode: true },
  );
  return token;
}

/** An Italian company of six, with sites in Milan and Turin. All work in Milan and are signed in on a phone. */
export async function createCompany(runtime, { language = "en", ...settings } = {}) {
  const domain = `${randomUUID()}.example`;
  const hr = { name: "Hanna Human", email: `hr@${domain}`, id: "" };
  const { orgId, memberId } = await createOrganisation(
    runtime,
    { accountId: await ensureAccount(runtime, hr.email), email: hr.email },
    {
      founderName: hr.name,
      founderHireDate: HIRE_DATE,
      language,
      name: "Acme",
      country: "IT",
      timeZone: "Europe/Rome",
      currency: "EUR",
      clocksPerDay: 2,
      sites: [
        { name: "Milan", city: "Milan" },
        { name: "Turin", city: "Turin" },
      ],
      ...settings,
    },
  );

  const people = { hr: { ...hr, id: memberId } };
  const sites = await onBehalfOf(runtime, { orgId, memberId }, async (context) => {
    for (const [key, { name, role, reportsTo }] of Object.entries(INVITED)) {
      const email = `${key.toLowerCase()}@${domain}`;
      const id = await invitePerson(context, {
        name,
        email,
        role,
        language,
        managerId: people[reportsTo]?.id,
        hireDate: HIRE_DATE,
      });
      people[key] = { id, name, email };
    }
    return context.db.selectFrom("sites").select(["id", "name"]).execute();
  });

  await Promise.all(
    Object.values(people).map(async (person) => {
      person.token = await signInOnPhone(runtime, person.email);
    }),
  );
  return { id: orgId, people, siteIds: Object.fromEntries(sites.map(({ id, name }) => [name, id])) };
}

/** Adds and signs in someone with one of the roles that the usual company lacks: `siteHr`, `otherSiteHr` or `finance`. */
export async function addMember(runtime, { id: orgId, hrId, siteIds }, key: string) {
  const hrAt = (siteId) => ({ role: "siteHr", siteId, managedSiteIds: [siteId] });
  const person = {
    siteHr: { name: "Silvia Site", ...hrAt(siteIds.Milan) },
    otherSiteHr: { name: "Tina Turin", ...hrAt(siteIds.Turin) },
    finance: { name: "Fabio Finance", role: "finance", employed: false },
  }[key];
  const email = `${randomUUID()}@example.com`;
  const id = await onBehalfOf(runtime, { orgId, memberId: hrId }, (context) =>
    invitePerson(context, { ...person, email, language: "en", hireDate: HIRE_DATE }),
  );
  return { id, name: person.name, email, token: await signInOnPhone(runtime, email) };
}
