import { mayBeGiven } from "@hr/rules/payslips/assign-pages";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { jsonb } from "../../database/sql.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { loadPageFacts, lockDelivery, type Delivery } from "./deliveries.ts";
import { loadRecipient } from "./recipients.ts";
import { splitJob } from "./split/split-job.ts";

export async function splitAgain(context: MemberContext, id: string): Promise<boolean> {
  await startSplit(context, await lockDelivery(context, id, ["draft", "failed"]));
  return true;
}

/** Gives a doubtful page to a person, or with no person leaves it out again. */
export async function givePage(
  context: MemberContext,
  { id, page, memberId }: { id: string; page: number; memberId?: string | null },
): Promise<boolean> {
  const delivery = await lockDelivery(context, id, ["draft"]);
  const doubtful = delivery.doubtfulPages.find((each) => each.page === page);
  if (!doubtful) throw new Refusal("DELIVERY_CHANGED");

  const givenPages = { ...delivery.givenPages };
  if (memberId) {
    const { name } = await loadRecipient(context.db, memberId);
    if (!mayBeGiven(doubtful.codes, memberId, await loadPageFacts(context.db, delivery))) {
      throw new Refusal("PAGE_NAMES_COLLEAGUE");
    }
    givenPages[page] = memberId;
    const { en, it } = delivery.title;
    await recordAudit(context, {
      topic: "payroll",
      memberId,
      summary: {
        en: `Gave page ${page} of “${en}” to ${name}`,
        it: `Ha assegnato la pagina ${page} di “${it}” a ${name}`,
      },
    });
  } else {
    delete givenPages[page];
  }
  await startSplit(context, { ...delivery, givenPages });
  return true;
}

async function startSplit(context: MemberContext, { id, revision, givenPages }: Delivery): Promise<void> {
  await context.db
    .updateTable("deliveries")
    .set({ status: "splitting", progress: 0, failure: null, revision: revision + 1, givenPages: jsonb(givenPages) })
    .where("id", "=", id)
    .execute();
  await splitJob.enqueue(context, id);
}
