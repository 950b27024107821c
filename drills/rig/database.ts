import { randomUUID } from "node:crypto";
import { createThrowawayDatabase } from "@hr/server/dev/local-database.ts";
import { memoryMailer } from "@hr/server/dev/memory-mailer.ts";
import { standIns } from "@hr/server/dev/stand-ins.ts";
import { onBehalfOf } from "@hr/server/src/context/context.ts";
import { createServer } from "@hr/server/src/create-server.ts";
import { openDatabase } from "@hr/server/src/database/database.ts";
import { invitePerson } from "@hr/server/src/features/people/invite-person.ts";
import { createLog } from "@hr/server/src/log.ts";
import { createCompany, signInOnPhone } from "@hr/server/test/create-company.ts";
import { SECRET } from "./installation.ts";

/** A throwaway database, and the drill's own way into it: for arranging people and for reading what is stored. */
export async function startDatabase() {
  const { url, drop } = await createThrowawayDatabase();
  const database = await openDatabase(url, 1);
  // It neither listens nor runs jobs. Creating a company only needs its runtime.
  const { runtime, close } = await createServer({
    ...standIns(),
    database,
    mailer: memoryMailer(),
    secret: SECRET,
    log: createLog(),
    publicUrl: "http://hr.example",
  });
  const rows = async (query: string, ...values) => (await database.ownerPool.query(query, values)).rows;

  // The product has no need to know in which order writes were applied. The drills do.
  await rows("alter table applied_writes add column arrival bigint generated always as identity");

  async function aMember(company, { role }) {
    const person = { name: "Erik Extra", email: `${randomUUID()}@example.com`, role, language: "en" };
    const id = await onBehalfOf(runtime, { orgId: company.id, memberId: company.hr.id }, (context) =>
      invitePerson(context, { ...person, managerId: company.manager.id, hireDate: "2020-01-01" }),
    );
    return { ...person, id, token: await signInOnPhone(runtime, person.email) };
  }

  return {
    url,
    rows,
    connect: () => database.ownerPool.connect(),
    createCompany: () => createCompany(runtime),
    aMember,
    anEmployee: (company) => aMember(company, { role: "employee" }),
    close: () => close().then(drop),
  };
}
