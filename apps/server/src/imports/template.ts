import { nameField } from "@hr/rules/input/fields";
import { parseInput } from "@hr/rules/input/parse-input";
import { z } from "zod";
import type { Task } from "../context/context.ts";
import { offMainThread } from "../exports/off-main-thread.ts";
import { writeEmptyWorkbook } from "../exports/workbook.ts";
import { downloadLink } from "../files/signed-links.ts";
import { uploaderWith } from "../files/uploads.ts";

const templateInput = z.object({
  name: nameField,
  columns: z
    .array(z.object({ heading: nameField, isText: z.boolean() }))
    .min(1)
    .max(40),
});
type TemplateInput = z.output<typeof templateInput>;

export function writeTemplate(columns: TemplateInput["columns"]): Promise<Uint8Array> {
  return writeEmptyWorkbook(columns);
}

const writeTemplateInThread = offMainThread(import.meta.url, writeTemplate);

/** An empty workbook with these headings. */
export async function createTemplate(task: Task, input: TemplateInput): Promise<{ name: string; link: string }> {
  const { member, organisation, runtime } = await uploaderWith(task, "files.upload");
  const { name, columns } = parseInput(templateInput, input);

  // One place per member, so that templates never pile up.
  const key = `org/${organisation.id}/templates/${member.id}`;
  await runtime.files.write(key, await writeTemplateInThread(runtime, columns));
  return { name: `${name}.xlsx`, link: downloadLink(runtime, key, `${name}.xlsx`) };
}
