import { can } from "@hr/rules/accounts/access";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { Translated } from "@hr/rules/language";
import { assignPages, type DoubtfulPage, type PageFacts } from "@hr/rules/payslips/assign-pages";
import type { DeliveryStatus } from "@hr/rules/payslips/delivery";
import type { SplitFailure } from "@hr/rules/payslips/refusals";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { requireDeliverer } from "../../context/deliverers.ts";
import { notAllowed } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";

export interface Delivery extends Omit<PageFacts, "memberIdsByCode"> {
  id: string;
  title: Translated;
  startDate: CalendarDate;
  endDate: CalendarDate;
  uploadedBy: string;
  status: DeliveryStatus;
  progress: number;
  failure: SplitFailure | null;
  revision: number;
  doubtfulPages: DoubtfulPage[];
}

export const DELIVERY_TITLE = sql<Translated>`deliveries.title`.as("title");

export function payslipsFolder(orgId: string): string {
  return `org/${orgId}/payslips`;
}

/** The uploaded PDF. It is kept only until it is published. */
export function sourceKey(orgId: string, deliveryId: string): string {
  return `${payslipsFolder(orgId)}/${deliveryId}/source.pdf`;
}

export function selectDelivery(db: Db, id: string) {
  return db
    .selectFrom("deliveries")
    .select(["id", "kind", "startDate", "endDate", "recipientId", "uploadedBy", "status", "progress", "revision"])
    .select([
      DELIVERY_TITLE,
      sql<Delivery["failure"]>`failure`.as("failure"),
      sql<Delivery["pageCodes"]>`page_codes`.as("pageCodes"),
      sql<Delivery["givenPages"]>`given_pages`.as("givenPages"),
      sql<Delivery["doubtfulPages"]>`doubtful_pages`.as("doubtfulPages"),
    ])
    .where("id", "=", id);
}

/** HR sees every delivery, and a consultant those that they uploaded. */
export function isVisibleTo({ member }: MemberContext) {
  return can(member, "payslips.manage") ? sql<boolean>`true` : sql<boolean>`uploaded_by = ${member.id}`;
}

export async function loadDelivery(context: MemberContext, id: string): Promise<Delivery> {
  await requireDeliverer(context);
  return selectDelivery(context.db, id).where(isVisibleTo(context)).executeTakeFirstOrThrow(notAllowed);
}

/** For a change that fits only some states. In any other, the screen that asked for it was out of date. */
export async function lockDelivery(context: MemberContext, id: string, states: DeliveryStatus[]): Promise<Delivery> {
  await requireDeliverer(context);
  const delivery = await selectDelivery(context.db, id)
    .where(isVisibleTo(context))
    .forUpdate()
    .executeTakeFirstOrThrow(notAllowed);
  if (!states.includes(delivery.status)) throw new Refusal("DELIVERY_CHANGED");
  return delivery;
}

/** Leavers count too: their last payslip and their tax statement come after they have gone. */
export async function loadPageFacts(db: Db, delivery: Delivery): Promise<PageFacts> {
  const people = await db.selectFrom("members").select(["id", "codiceFiscale"]).where("employed", "=", true).execute();
  const pairs = people.flatMap(({ id, codiceFiscale }): [string, string][] =>
    codiceFiscale ? [[codiceFiscale, id]] : [],
  );
  return { ...delivery, memberIdsByCode: new Map(pairs) };
}

/** Whether a codice fiscale has been changed since a draft was split, so that pages would now go to someone else. */
export async function isOutdated(db: Db, draft: Delivery): Promise<boolean> {
  const { pagesByMember } = assignPages(await loadPageFacts(db, draft));
  const documents = await db
    .selectFrom("personalDocuments")
    .select(["memberId", "pages"])
    .where("deliveryId", "=", draft.id)
    .execute();
  return (
    documents.length !== pagesByMember.size ||
    documents.some(({ memberId, pages }) => pagesByMember.get(memberId)?.join() !== pages.join())
  );
}
