import { ACCOUNT_FLAGS, formatIban } from "@hr/rules/reimbursements/bank-account";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Banner } from "../../../ui/banner.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { Row } from "../../../ui/row.tsx";
import { useRunsText } from "./text.ts";

const FLAGGED_ACCOUNTS = graphql(`
  query FlaggedAccounts($runId: Id!, $page: PageInput) {
    page: flaggedAccounts(runId: $runId, page: $page) {
      items {
        memberId
        name
        iban
        amount
        flags
      }
      nextOffset
    }
  }
`);

const TONES = { changed: "bad", shared: "warning", new: "accent" } as const;

/** The accounts to look at before the run's file goes to the bank. */
export function FlaggedAccounts({ runId }: { runId: string }): ReactNode {
  const t = useRunsText();
  const money = useAccountingMoney();
  const [open, setOpen] = useState(false);
  const { data: accounts = [], hasMore, loadMore } = usePagedQuery(FLAGGED_ACCOUNTS, { runId });
  const found = ACCOUNT_FLAGS.filter((flag) => accounts.some(({ flags }) => flags.includes(flag)));
  const [gravest] = found;
  if (!gravest) return null;

  return (
    <>
      <Banner
        tone={TONES[gravest]}
        title={t("accountsToCheck")}
        message={found.map((flag) => t(`${flag}Hint`)).join(" ")}
        action={{ label: t("show"), onPress: () => setOpen(true) }}
      />
      {open && (
        <Sheet title={t("accountsToCheck")} onClose={() => setOpen(false)}>
          <Section>
            {accounts.map(({ memberId, name, iban, amount, flags }) => (
              <Row
                key={memberId}
                title={name}
                subtitle={formatIban(iban)}
                value={money.format(amount)}
                below={
                  <Inline gap="xs" wrap>
                    {flags.map((flag) => (
                      <Badge key={flag} tone={TONES[flag]} label={t(flag)} />
                    ))}
                  </Inline>
                }
              />
            ))}
            {hasMore && <Row title={t("more")} onPress={loadMore} />}
          </Section>
        </Sheet>
      )}
    </>
  );
}
