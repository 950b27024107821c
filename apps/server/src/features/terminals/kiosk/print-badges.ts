import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import { z } from "zod";
import type { MemberContext } from "../../../context/context.ts";
import { inScope } from "../../../context/scopes.ts";
import { anyOf } from "../../../database/sql.ts";
import { defineExport } from "../../../exports/define-export.ts";
import { fileNameOf } from "../../../exports/file-name.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";
import { renderBadgesOffThread, type BadgeSheets } from "./badges-pdf.ts";
import { badgeCodeOf, loadCredentials } from "./credentials.ts";
import { requireKioskSite } from "./pairing.ts";
import { worksAtSite } from "./queries.ts";

const badgesRequest = z.object({ title: z.string(), memberIds: z.array(z.string()) });
type BadgesRequest = z.output<typeof badgesRequest>;

export const badgesExport = defineExport({
  name: "exportBadges",
  request: badgesRequest,
  async produce({ runtime, inTransaction }, request) {
    const sheets = await inTransaction((context) => loadSheets(context, request));
    return {
      fileName: fileNameOf(["badge", request.title], "pdf"),
      bytes: await renderBadgesOffThread(runtime, sheets),
    };
  },
});

export async function printSiteBadges(context: MemberContext, siteId: string): Promise<string> {
  const siteName = await requireKioskSite(context, siteId);
  const people = await context.db
    .selectFrom("members")
    .select("id")
    .where(worksAtSite(context, siteId))
    .where(inScope(context, "kiosks.manage", "members.id"))
    .execute();
  if (people.length === 0) throw new Refusal("SITE_HAS_NOBODY");

  await recordAudit(context, {
    topic: "people",
    summary: { en: `Printed the badges for ${siteName}`, it: `Ha stampato i badge della sede ${siteName}` },
  });
  return startPrinting(context, { title: siteName, memberIds: people.map(({ id }) => id) });
}

export async function printBadge(context: MemberContext, memberId: string): Promise<string> {
  const { name } = await loadCredentials(context, memberId);
  await recordAudit(context, {
    topic: "people",
    memberId,
    summary: { en: `Printed the badge of ${name}`, it: `Ha stampato il badge di ${name}` },
  });
  return startPrinting(context, { title: name, memberIds: [memberId] });
}

/** Whoever has a badge keeps it, so printing again spoils none. */
async function startPrinting(context: MemberContext, request: BadgesRequest): Promise<string> {
  await sql`
    insert into kiosk_credentials (member_id, badge_seed, badge_issued_at)
    select id, gen_random_uuid(), ${context.now} from members where id = ${anyOf(request.memberIds)} order by id
    on conflict (member_id) do update set badge_seed = excluded.badge_seed, badge_issued_at = excluded.badge_issued_at
    where kiosk_credentials.badge_seed is null
  `.execute(context.db);
  return badgesExport.start(context, request);
}

async function loadSheets(context: MemberContext, { title, memberIds }: BadgesRequest): Promise<BadgeSheets> {
  const { db, member, organisation, runtime } = context;
  const people = await db
    .selectFrom("members")
    .innerJoin("kioskCredentials", "kioskCredentials.memberId", "members.id")
    .select(["name", "badgeSeed"])
    .where("members.id", "=", anyOf(memberIds))
    .where(inScope(context, "kiosks.manage", "members.id"))
    .orderBy("name")
    .execute();
  return {
    title,
    language: member.language,
    company: organisation.name,
    badges: people.flatMap(({ name, badgeSeed }) =>
      badgeSeed ? { name, code: badgeCodeOf(runtime.secret, badgeSeed) } : [],
    ),
  };
}
