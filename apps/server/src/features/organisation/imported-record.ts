import type { Language, Translated } from "@hr/rules/language";
import type { AuditTopic } from "@hr/rules/organisation/inputs";
import type { MemberContext } from "../../context/context.ts";
import type { ImportItem } from "../../imports/define-import.ts";
import { auditText } from "./audit-text.ts";
import { isChanged, recordAudits, type AuditChange } from "./audit.ts";

/** What an import does to one record. Its preview and its audit entry both follow from this. */
export interface ImportedRecord {
  name: string;
  /** The person whom it is about, if there is one. */
  memberId?: string;
  isNew: boolean;
  changes: AuditChange[];
}

export function isTouched({ changes }: ImportedRecord): boolean {
  return changes.some(isChanged);
}

export function previewItem({ name, isNew, changes }: ImportedRecord, language: Language): ImportItem {
  const shown = changes.filter(isChanged).map(({ label, before, after }) => ({
    label: label[language],
    before: auditText(before, language) ?? "–",
    after: auditText(after, language) ?? "–",
  }));
  if (isNew) {
    const facts = shown.filter(({ after }) => after !== name).map(({ label, after }) => `${label}: ${after}`);
    return { title: name, detail: facts.join(" · "), outcome: "added" };
  }
  const detail = shown.map(({ label, before, after }) => `${label}: ${before} → ${after}`).join(" · ");
  return { title: name, detail, outcome: shown.length > 0 ? "changed" : "unchanged" };
}

/** The noun leads up to a record's name, as in "the project". */
export function auditImport(
  context: MemberContext,
  { topic, noun }: { topic: AuditTopic; noun: Translated },
  records: ImportedRecord[],
): Promise<void> {
  return recordAudits(
    context,
    records.map(({ name, memberId, changes }) => ({
      topic,
      memberId,
      summary: { en: `Imported ${noun.en} ${name}`, it: `Ha importato ${noun.it} ${name}` },
      changes,
    })),
  );
}
