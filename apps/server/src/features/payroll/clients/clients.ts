// A consultant's clients are separate organisations. Each is read in a transaction of its own, as its own member.
import { rolesWith } from "@hr/rules/accounts/access";
import type { FileChoice } from "@hr/rules/payroll/inputs";
import { onBehalfOf, type Task } from "../../../context/context.ts";
import { notAllowed } from "../../../context/permissions.ts";
import type { Runtime } from "../../../services.ts";
import { acceptInvitation, loadMemberships, type Membership } from "../../accounts/memberships.ts";
import { chooseUsualFile } from "../files/usual-file.ts";
import { loadMonthStatus, type MonthStatus } from "../month/month-status.ts";

export type Client = Membership & Task;

interface ClientStatus extends MonthStatus {
  memberId: string;
  name: string;
  notes: string[];
}

/** The organisations whose payroll an account keeps. One that requires a second factor is closed without it. */
export async function loadClients(runtime: Runtime, accountId: string): Promise<Client[]> {
  const memberships = await loadMemberships(runtime, accountId);
  return memberships
    .filter(({ role }) => rolesWith("payroll.receive").includes(role))
    .filter(({ lacksSecondFactor }) => !lacksSecondFactor)
    .map((membership) => ({ ...membership, runtime, inTransaction: (work) => onBehalfOf(runtime, membership, work) }));
}

export async function listClients(runtime: Runtime, accountId: string): Promise<ClientStatus[]> {
  const statuses = [];
  for (const { memberId, organisationName, inTransaction } of await loadClients(runtime, accountId)) {
    const status = await inTransaction(loadMonthStatus);
    statuses.push({ ...status, memberId, name: organisationName, notes: status.versions[0]?.notes ?? [] });
  }
  return statuses;
}

/** Refuses a membership that is not one of the account's clients. To act for a client is to accept its invitation. */
export async function enterClients(runtime: Runtime, accountId: string, memberIds: string[]): Promise<Client[]> {
  const named = (await loadClients(runtime, accountId)).filter(({ memberId }) => memberIds.includes(memberId));
  if (named.length === 0 || named.length < new Set(memberIds).size) throw notAllowed();

  for (const { memberId } of named) await acceptInvitation(runtime.database.owner, accountId, memberId);
  return named;
}

export async function chooseFileOfClients(clients: Client[], choice: FileChoice): Promise<boolean> {
  for (const client of clients) await client.inTransaction((context) => chooseUsualFile(context, choice));
  return true;
}
