import { useState, type ReactNode } from "react";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { useSubjectName } from "../subjects.ts";
import { useSubmissionLine } from "../submission-line.ts";
import { useInboxText } from "./text.ts";
import { useApproveAll, type Tally } from "./use-approve-all.ts";
import type { InboxItem } from "./use-inbox.ts";

interface Props {
  items: InboxItem[];
  onApproved: (items: InboxItem[]) => void;
  onClose: () => void;
}

/** Lists what is about to be approved, all ticked. It stays open only to say what failed. */
export function ApproveAllSheet({ items, onApproved, onClose }: Props): ReactNode {
  const t = useInboxText();
  const common = useCommonText();
  const lineOf = useSubmissionLine();
  const approveAll = useApproveAll();
  const [chosen, setChosen] = useState(items);
  const [tally, setTally] = useState<Tally | null>(null);

  function toggle(item: InboxItem): void {
    setChosen(chosen.includes(item) ? chosen.filter((other) => other !== item) : [...chosen, item]);
  }

  async function approve(): Promise<void> {
    const result = await approveAll(chosen);
    onApproved(result.approved);
    if (result.failed.length > 0) setTally(result);
    else onClose();
  }

  if (tally) {
    const approved = tally.approved.length;
    return (
      <Sheet
        title={t("partlyApproved", { approved, total: approved + tally.failed.length })}
        onClose={onClose}
        footer={<Button label={common("done")} onPress={onClose} />}
      >
        <Failures failed={tally.failed} />
      </Sheet>
    );
  }

  const label = t("approveChosen", { count: chosen.length });
  return (
    <Sheet
      title={t("approveTitle")}
      onClose={onClose}
      footer={<Button label={label} disabled={chosen.length === 0} onPress={approve} />}
    >
      <Section>
        {items.map((item) => (
          <ChoiceRow
            key={item.stepId}
            role="checkbox"
            {...lineOf(item)}
            checked={chosen.includes(item)}
            onPress={() => toggle(item)}
          />
        ))}
      </Section>
    </Sheet>
  );
}

function Failures({ failed }: Pick<Tally, "failed">): ReactNode {
  const subjectName = useSubjectName();
  const failureText = useFailureText();
  return failed.map(({ item, failure }) => (
    <Banner
      key={item.stepId}
      tone="bad"
      title={`${item.requesterName} · ${subjectName(item.subject)}`}
      message={failureText(failure)}
    />
  ));
}
