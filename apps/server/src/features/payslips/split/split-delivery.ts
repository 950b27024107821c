import { hash, randomUUID } from "node:crypto";
import { assignPages, type DoubtfulPage } from "@hr/rules/payslips/assign-pages";
import { MAX_DELIVERY_PAGES } from "@hr/rules/payslips/delivery";
import { Refusal } from "@hr/rules/refusals/refusal";
import { inOrganisation } from "../../../context/context.ts";
import { batchesOf } from "../../../database/batches.ts";
import { announceChange } from "../../../live/announce.ts";
import type { Runtime } from "../../../services.ts";
import { loadPageFacts, payslipsFolder, sourceKey, type Delivery } from "../deliveries.ts";
import { openSource, type SourcePdf } from "./source-thread.ts";

/** Progress is reported after this many pages or people. */
const STEP = 100;

export interface Splitting {
  /** The one that `asHeavyWork` gives. */
  runtime: Runtime;
  orgId: string;
  delivery: Delivery;
}

interface SplitDocument {
  memberId: string;
  pages: number[];
  storageKey: string;
  fingerprint: string;
}

export interface Split {
  pageCodes: string[][];
  doubtfulPages: DoubtfulPage[];
  documents: SplitDocument[];
}

/** Stores a file for each person. A second split keeps the files of those whose pages are the same. */
export async function splitDelivery(splitting: Splitting): Promise<Split> {
  const { runtime, orgId, delivery } = splitting;
  const original = await runtime.files.read(sourceKey(orgId, delivery.id));
  if (!original) throw new Error("A delivery's PDF is missing.");
  const source = await openSource(runtime, original);
  const pageCodes = delivery.pageCodes.length > 0 ? delivery.pageCodes : await readCodes(splitting, source);

  const { facts, earlier } = await inOrganisation(runtime, orgId, async ({ db }) => ({
    facts: await loadPageFacts(db, { ...delivery, pageCodes }),
    earlier: await db
      .selectFrom("personalDocuments")
      .select(["memberId", "pages", "storageKey", "fingerprint"])
      .where("deliveryId", "=", delivery.id)
      .execute(),
  }));
  const { pagesByMember, doubtfulPages } = assignPages(facts);
  const earlierByMember = new Map(earlier.map((document) => [document.memberId, document]));

  const documents: SplitDocument[] = [];
  for (const [memberId, pages] of pagesByMember) {
    const kept = earlierByMember.get(memberId);
    if (kept?.pages.join() === pages.join()) {
      documents.push(kept);
      continue;
    }
    // A copy of one person's own file would lose its digital signature.
    const isWholeFile = memberId === delivery.recipientId && pages.length === source.pageCount;
    const bytes = isWholeFile ? original : await source.copy(pages);
    const storageKey = `${payslipsFolder(orgId)}/${delivery.id}/${randomUUID()}.pdf`;
    await runtime.files.write(storageKey, bytes);
    documents.push({ memberId, pages, storageKey, fingerprint: hash("sha256", bytes) });
    if (documents.length % STEP === 0) await reportProgress(splitting, 0.5 + documents.length / pagesByMember.size / 2);
  }
  return { pageCodes, doubtfulPages, documents };
}

async function readCodes(splitting: Splitting, { pageCount, read }: SourcePdf): Promise<string[][]> {
  if (pageCount > MAX_DELIVERY_PAGES) throw new Refusal("PDF_TOO_MANY_PAGES");

  const numbers = Array.from({ length: pageCount }, (_, index) => index + 1);
  const pages = [];
  for (const batch of batchesOf(numbers, STEP)) {
    pages.push(...(await read(batch)));
    await reportProgress(splitting, pages.length / pageCount / 2);
  }
  if (!splitting.delivery.recipientId && !pages.some(({ hasText }) => hasText)) throw new Refusal("PDF_WITHOUT_TEXT");
  return pages.map(({ codes }) => codes);
}

function reportProgress({ runtime, orgId, delivery }: Splitting, progress: number): Promise<void> {
  return inOrganisation(runtime, orgId, async ({ db }) => {
    await db.updateTable("deliveries").set({ progress }).where("id", "=", delivery.id).execute();
    await announceChange(db, [delivery.uploadedBy]);
  });
}
