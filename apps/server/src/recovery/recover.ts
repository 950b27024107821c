// What the operator can do for people who cannot sign in. Each step goes into their organisations' audit logs.
import { rolesWith } from "@hr/rules/accounts/access";
import { RESET_CODE_HOURS } from "@hr/rules/accounts/inputs";
import type { Role } from "@hr/rules/accounts/roles";
import { enterOrganisation, SERVER } from "../context/context.ts";
import { makeResetCode } from "../features/accounts/second-factor/reset-code.ts";
import { recordAudit, type AuditContext } from "../features/organisation/audit/audit.ts";
import { saveRequirement } from "../features/organisation/sign-in/set-requirement.ts";
import { auditResetCode } from "../features/people/second-factor/audit.ts";
import type { Services } from "../services.ts";
import { StartupError } from "../startup-error.ts";

type Tools = Pick<Services, "database" | "clock" | "mailer" | "log">;

interface JoinedMember {
  id: string;
  orgId: string;
  name: string;
  role: Role;
}

const USAGE = `Use one of these:
  npm run recover -- allow-codes <address of someone in HR>
  npm run recover -- reset-code <address>
  npm run recover -- unlink <address>
  npm run recover -- unlink-everyone`;

/** Gives the sentence for the operator. */
export async function recover(tools: Tools, [command, address]: string[]): Promise<string> {
  const email = address?.trim().toLowerCase();
  if (command === "allow-codes" && email) return allowCodes(tools, email);
  if (command === "reset-code" && email) return resetCode(tools, email);
  if (command === "unlink" && email) return unlink(tools, (await loadAccount(tools, email)).id);
  if (command === "unlink-everyone" && !email) return unlink(tools);
  throw new StartupError(USAGE);
}

async function allowCodes(tools: Tools, email: string): Promise<string> {
  const members = await loadMembers(tools, (await loadAccount(tools, email)).id);
  const inHr = members.filter(({ role }) => rolesWith("organisation.manage").includes(role));
  if (inHr.length === 0) throw new StartupError(`${email} is not in HR in any organisation.`);

  for (const { orgId } of inHr) {
    await asServer(tools, orgId, (context) =>
      saveRequirement(context, { requirement: "singleSignOn", required: false }),
    );
  }
  return `Single sign-on is no longer required where ${email} is in HR.`;
}

async function resetCode(tools: Tools, email: string): Promise<string> {
  const account = await loadAccount(tools, email);
  if (!account.secondFactorId) throw new StartupError(`${email} has no second factor.`);

  for (const member of await loadMembers(tools, account.id)) {
    await asServer(tools, member.orgId, (context) => auditResetCode(context, member));
  }
  const code = await makeResetCode(tools, account.id);
  return `${code}\nThis works once as a recovery code, for ${RESET_CODE_HOURS} hours. Do not send it by e-mail.`;
}

/** Without an account, it unlinks them all. */
async function unlink(tools: Tools, accountId?: string): Promise<string> {
  const all = tools.database.owner.deleteFrom("identities").returning("accountId");
  const unlinked = await (accountId ? all.where("accountId", "=", accountId) : all).execute();

  for (const identity of unlinked) {
    for (const { id, orgId, name } of await loadMembers(tools, identity.accountId)) {
      const summary = {
        en: `Unlinked the single sign-on of ${name}`,
        it: `Ha scollegato l'accesso aziendale di ${name}`,
      };
      await asServer(tools, orgId, (context) => recordAudit(context, { topic: "people", memberId: id, summary }));
    }
  }
  return `Accounts unlinked: ${unlinked.length}. The next single sign-on with an account's address links it again.`;
}

function loadAccount({ database }: Tools, email: string): Promise<{ id: string; secondFactorId: string | null }> {
  return database.owner
    .selectFrom("accounts")
    .select(["id", "secondFactorId"])
    .where("email", "=", email)
    .executeTakeFirstOrThrow(() => new StartupError(`Nobody has signed in as ${email}.`));
}

function loadMembers({ database }: Tools, accountId: string): Promise<JoinedMember[]> {
  return database.owner
    .selectFrom("members")
    .select(["id", "orgId", "name", "role"])
    .where("accountId", "=", accountId)
    .execute();
}

function asServer(
  { database, clock }: Tools,
  orgId: string,
  work: (context: AuditContext) => Promise<void>,
): Promise<void> {
  return database.tenant.transaction().execute(async (db) => {
    await enterOrganisation(db, orgId);
    await work({ db, now: clock(), caller: SERVER });
  });
}
