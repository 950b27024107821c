import { counterpartOf, type CodedItem } from "@hr/rules/payroll/code-set";
import Copy from "lucide-react-native/icons/copy";
import { useState, type ReactNode } from "react";
import { useApi } from "../../../api/api-context.ts";
import { graphql } from "../../../api/graphql.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useLocale } from "../../../text/locale.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { OptionSheet } from "../../../ui/fields/option-sheet.tsx";
import { useShowFailure } from "../../../ui/overlays/use-show-failure.ts";
import { useClients, type Client } from "../clients/use-clients.ts";
import { useCodesText } from "./text.ts";
import { CODE_SET } from "./use-codes-form.ts";

const CODES_OF_CLIENT = graphql(
  `
    query PayrollCodesOfClient($memberId: Id!) {
      codes: payrollCodesOfClient(memberId: $memberId) {
        ...PayrollCodeSet
      }
    }
  `,
  [CODE_SET],
);

interface Props {
  items: CodedItem[];
  /** Takes the codes by key. */
  onCopy: (codes: Record<string, string>) => void;
}

/** Fills the form with another client's pay codes, and saves nothing. */
export function CopyCodes({ items, onCopy }: Props): ReactNode {
  const t = useCodesText();
  const api = useApi();
  const { language } = useLocale();
  const { member } = useWorkplace();
  const showFailure = useShowFailure();
  const others = useClients().data?.filter(({ memberId }) => memberId !== member.id) ?? [];
  const [isChoosing, setIsChoosing] = useState(false);
  const [outcome, setOutcome] = useState<string | null>(null);

  async function copyFrom({ memberId, name }: Client): Promise<void> {
    const { codes } = await api.request(CODES_OF_CLIENT, { memberId });
    const copied: Record<string, string> = {};
    const unmatched: string[] = [];
    for (const item of items) {
      const theirs = counterpartOf(item, codes.items);
      if (theirs) copied[item.key] = theirs.code;
      else unmatched.push(item.name[language]);
    }
    onCopy(copied);
    setOutcome(unmatched.length === 0 ? t("copied") : t("notCopied", { name, items: unmatched.join(", ") }));
  }

  if (others.length === 0) return null;
  return (
    <>
      <Button kind="secondary" icon={Copy} label={t("copy")} onPress={() => setIsChoosing(true)} />
      {outcome !== null && <Banner message={outcome} />}
      {isChoosing && (
        <OptionSheet
          title={t("copy")}
          options={others.map((client) => ({ value: client, label: client.name }))}
          isChosen={() => false}
          onChoose={(client) => void copyFrom(client).catch(showFailure)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
