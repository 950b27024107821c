import { requiredOf, type SignInRequirements } from "@hr/rules/accounts/sign-in-requirements";
import { sql } from "kysely";
import type { MemberContext } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import { isInDomains } from "../../accounts/single-sign-on/identity-provider.ts";

const MAX_NAMES = 20;

interface SomePeople {
  count: number;
  names: string[];
}

interface SignInSettings {
  required: SignInRequirements;
  met: SignInRequirements;
  outsideDomains: SomePeople;
  withoutSecondFactor: SomePeople;
}

function summarise(people: { name: string }[]): SomePeople {
  return { count: people.length, names: people.slice(0, MAX_NAMES).map(({ name }) => name) };
}

export async function loadSignInSettings({ db, caller, member, runtime }: MemberContext): Promise<SignInSettings> {
  requirePermission(member, "organisation.manage");
  if (caller.kind !== "session") throw notAllowed();

  const members = await db
    .selectFrom("members")
    .select(["name", "email", "role", "employed"])
    .select(sql<boolean>`id in (select members_with_second_factor())`.as("hasSecondFactor"))
    .where("active", "=", true)
    .orderBy("name")
    .execute();
  const people = members.map((each) => ({
    ...each,
    asked: requiredOf(each, { singleSignOn: true, secondFactor: true }),
  }));
  const domains = runtime.identityProvider?.domains ?? [];
  return {
    required: caller.required,
    met: caller.met,
    outsideDomains: summarise(
      people.filter(({ asked, email }) => asked.singleSignOn && email && !isInDomains(email, domains)),
    ),
    withoutSecondFactor: summarise(
      people.filter(({ asked, hasSecondFactor }) => asked.secondFactor && !hasSecondFactor),
    ),
  };
}
