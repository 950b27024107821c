import type { Language, Translated } from "@hr/rules/language";
import type { AuditTopic } from "@hr/rules/organisation/inputs";
import type { MemberContext } from "../../../context/context.ts";
import type { ImportItem } from "../../../imports/define-import.ts";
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

export function previewItem(record: ImportedRecord, language: Language): ImportItem {
  const outcomeIfKnown = isTouched(record) ? "changed" : "unchanged";
  return {
    title: record.name,
    outcome: record.isNew ? "added" : outcomeIfKnown,
    // A preview shows 50 of up to 50,000.
    get detail() {
      return detailOf(record, language);
    },
  };
}

function detailOf({ name, isNew, changes }: ImportedRecord, language: Language): string {
  const shown = changes.filter(isChanged).map(({ label, before, after }) => ({
    label: label[language],
    before: auditText(before, language) ?? "–",
    after: auditText(after, language) ?? "–",
  }));
  if (isNew) {
    const facts = shown.filter(({ after }) => after !== name).map(({ label, after }) => `${label}: ${after}`);
    return facts.join(" · ");
  }
  return shown.map(({ label, before, after }) => `${label}: ${before} → ${after}`).join(" · ");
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
