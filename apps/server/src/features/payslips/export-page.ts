import { Refusal } from "@hr/rules/refusals/refusal";
import { z } from "zod";
import type { MemberContext } from "../../context/context.ts";
import { defineExport } from "../../exports/define-export.ts";
import { fileNameOf } from "../../exports/file-name.ts";
import { asHeavyWork } from "../../heavy-work.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { lockDelivery, sourceKey } from "./deliveries.ts";
import { openSource } from "./split/source-thread.ts";

const PAGE = { en: "Page", it: "Pagina" };

export const pageExport = defineExport({
  name: "exportDeliveryPage",
  request: z.object({ id: z.string(), page: z.int() }),
  async produce({ runtime, inTransaction }, { id, page }) {
    const { organisation, member } = await inTransaction(async (context) => context);
    const bytes = await asHeavyWork(runtime, async (own) => {
      const original = await runtime.files.read(sourceKey(organisation.id, id));
      if (!original) throw new Refusal("DELIVERY_CHANGED");
      const source = await openSource(own, original);
      return source.copy([page]);
    });
    return { fileName: fileNameOf([PAGE[member.language], String(page)], "pdf"), bytes };
  },
});

/** Starts the export of a doubtful page, so that someone can see whose it is. */
export async function exportPage(context: MemberContext, id: string, page: number): Promise<string> {
  const { title, doubtfulPages } = await lockDelivery(context, id, ["draft"]);
  if (!doubtfulPages.some((each) => each.page === page)) throw new Refusal("DELIVERY_CHANGED");
  await recordAudit(context, {
    topic: "payroll",
    summary: { en: `Opened page ${page} of “${title.en}”`, it: `Ha aperto la pagina ${page} di “${title.it}”` },
  });
  return pageExport.start(context, { id, page });
}
