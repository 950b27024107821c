import type { MemberContext } from "../../../context/context.ts";
import { downloadLink } from "../../../files/signed-links.ts";
import { auditDownload } from "../audit-download.ts";
import { documentKey, loadDocument } from "./queries.ts";

/** The only source of a document's link, so that every download is audited. */
export async function downloadDocument(context: MemberContext, id: string): Promise<{ name: string; link: string }> {
  const { title, fileName } = await loadDocument(context, id);
  await auditDownload(context, title);
  return { name: fileName, link: downloadLink(context.runtime, documentKey(context, id), fileName) };
}
