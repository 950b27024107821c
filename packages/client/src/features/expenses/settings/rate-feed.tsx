import { formatRate, type CurrencyRate } from "@hr/rules/money/rates";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useLocale } from "../../../text/locale.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { SwitchField } from "../../../ui/fields/switch-field.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { Row } from "../../../ui/row.tsx";
import { usePress } from "../../../ui/use-press.ts";
import { useSettingsText } from "./text.ts";

const RATE_FEED = graphql(`
  query RateFeed {
    rateFeedEnabled
    expenseOptions {
      currencyRates {
        currency
        date
        source
        rate
      }
    }
  }
`);

const SWITCH_RATE_FEED = graphql(`
  mutation SwitchRateFeed($enabled: Boolean!) {
    switchRateFeed(enabled: $enabled)
  }
`);

export function RateFeed(): ReactNode {
  const t = useSettingsText();
  const { data } = useApiQuery(RATE_FEED, {});
  const switchFeed = useApiMutation(SWITCH_RATE_FEED);
  const toggle = usePress(() => switchFeed({ enabled: !data?.rateFeedEnabled }));
  if (!data) return null;

  return (
    <Section padded footnote={t("currencyRatesHint")}>
      <SwitchField label={t("feed")} hint={t("feedHint")} value={data.rateFeedEnabled} onChange={toggle.press} />
      {data.rateFeedEnabled && (
        <LastQuotes quotes={data.expenseOptions.currencyRates.filter(({ source }) => source === "centralBank")} />
      )}
    </Section>
  );
}

function LastQuotes({ quotes }: { quotes: CurrencyRate[] }): ReactNode {
  const t = useSettingsText();
  const { tag } = useLocale();
  const { organisation } = useWorkplace();
  const [open, setOpen] = useState(false);
  if (!quotes[0]) return <Banner tone="warning" message={t("noQuotes")} />;

  const title = t("lastQuotes", { date: quotes[0].date });
  return (
    <>
      <Button kind="secondary" label={title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Section>
            {quotes.map(({ currency, rate }) => (
              <Row key={currency} title={`1 ${currency}`} value={`${formatRate(rate, tag)} ${organisation.currency}`} />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}
