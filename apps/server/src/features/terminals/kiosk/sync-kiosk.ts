import { addMinutes, type ZoneOffsets } from "@hr/rules/calendar/instants";
import { zoneOffsets } from "@hr/rules/calendar/zones";
import type { Names } from "@hr/rules/people/names";
import { hashesOf, type Hashes } from "@hr/rules/terminals/kiosk/credentials";
import { PROPOSES_OUT_FOR_MINUTES, type KnownPunch } from "@hr/rules/terminals/kiosk/propose-punch";
import type { KioskContext } from "./as-kiosk.ts";
import { badgeCodeOf, pinOf } from "./credentials.ts";
import { worksAtSite } from "./queries.ts";

interface KioskPerson extends Hashes {
  id: string;
  givenName: string;
  lastPunch: KnownPunch | null;
}

/** All that a kiosk is ever told. Whatever is added here is also on a tablet that gets stolen. */
interface KioskState {
  id: string;
  name: string;
  siteId: string;
  now: Date;
  zone: ZoneOffsets;
  people: KioskPerson[];
}

export async function syncKiosk(context: KioskContext, refusedPunches: number): Promise<KioskState> {
  const { db, now, caller } = context;
  const { id, name, siteId } = caller;
  await db.updateTable("kiosks").set({ syncedAt: now, refusedPunches }).where("id", "=", id).execute();

  const site = await db.selectFrom("sites").select("timeZone").where("id", "=", siteId).executeTakeFirstOrThrow();
  return { id, name, siteId, now, zone: zoneOffsets(now, site.timeZone), people: await loadPeople(context) };
}

async function loadPeople(context: KioskContext): Promise<KioskPerson[]> {
  const { db, now, caller, runtime } = context;
  const people = await db
    .selectFrom("members")
    .leftJoin("kioskCredentials", "kioskCredentials.memberId", "members.id")
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom("punches")
          .select(["kind", "at"])
          .whereRef("punches.memberId", "=", "members.id")
          .where("at", ">", addMinutes(now, -PROPOSES_OUT_FOR_MINUTES))
          .where("state", "in", ["recorded", "requested"])
          .where("toBeVoided", "=", false)
          .orderBy("at", "desc")
          .orderBy("arrival", "desc")
          .limit(1)
          .as("last"),
      (join) => join.onTrue(),
    )
    .select(["members.id", "name", "legalName", "givenName", "payrollNumber", "badgeNumber", "badgeSeed", "pinSeed"])
    .select(["last.kind", "last.at"])
    .where(worksAtSite(context, caller.siteId))
    .where((eb) => eb("badgeNumber", "is not", null).or("kioskCredentials.memberId", "is not", null))
    .orderBy("members.id")
    .execute();

  return people.map(({ id, kind, at, payrollNumber, badgeNumber, badgeSeed, pinSeed, ...names }) => ({
    id,
    givenName: givenNameOf(names),
    lastPunch: kind && at ? { kind, at } : null,
    ...hashesOf(caller.id, {
      payrollNumber,
      badgeNumber,
      badgeCode: badgeSeed && badgeCodeOf(runtime.secret, badgeSeed),
      pin: pinSeed && pinOf(runtime.secret, pinSeed),
    }),
  }));
}

/** Someone who has chosen another name is greeted by that. */
function givenNameOf({ name, legalName, givenName }: Omit<Names, "surname">): string {
  return name === legalName && givenName ? givenName : name.replace(/ .*/, "");
}
