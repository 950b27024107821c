import type { DeliveryView } from "@hr/rules/payslips/delivery";
import { Refusal } from "@hr/rules/refusals/refusal";
import { useState, type ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { Header } from "../../../navigation/header.tsx";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { MainFigure } from "../../../ui/main-figure.tsx";
import { ProgressBar } from "../../../ui/progress-bar.tsx";
import { Text } from "../../../ui/text.tsx";
import { usePayslipsText } from "../text.ts";
import { DraftActions } from "./draft-actions.tsx";
import { LineList } from "./line-list.tsx";
import { PublishedActions } from "./published-actions.tsx";
import { DELIVERY, type Delivery } from "./queries.ts";
import { useDeliveryText } from "./text.ts";
import { useWarnings } from "./use-warnings.ts";

export default function DeliveryScreen({ id }: { id: string }): ReactNode {
  const query = useApiQuery(DELIVERY, { id }, { polled: true });
  const [view, setView] = useState<DeliveryView>("recipients");
  return (
    <Loaded query={query}>
      {({ delivery }) => {
        const isSplit = delivery.status === "draft" || delivery.status === "published";
        const Footer = delivery.status === "published" ? PublishedActions : DraftActions;
        return (
          <Screen width="wide" scroll={!isSplit} footer={<Footer delivery={delivery} />}>
            <Header title={delivery.title} />
            {isSplit ? (
              <LineList delivery={delivery} view={view} onView={setView} above={<Summary delivery={delivery} />} />
            ) : (
              <Summary delivery={delivery} />
            )}
          </Screen>
        );
      }}
    </Loaded>
  );
}

function Summary({ delivery }: { delivery: Delivery }): ReactNode {
  const t = useDeliveryText();
  const words = usePayslipsText();
  const failureText = useFailureText();
  const warnings = useWarnings(delivery);
  const { status, progress, failure, isOutdated, counts } = delivery;

  if (failure) return <Banner tone="bad" message={failureText(new Refusal(failure))} />;
  if (status === "splitting") {
    return (
      <>
        <Text>{t("splitting")}</Text>
        <ProgressBar label={words("splitting")} share={progress} />
      </>
    );
  }
  if (status === "published") {
    return (
      <MainFigure
        label={words("opened")}
        value={words("openedOf", { opened: counts.opened, people: counts.recipients })}
      />
    );
  }
  if (isOutdated) return <Banner tone="warning" message={failureText(new Refusal("DELIVERY_OUTDATED"))} />;
  return (
    <Banner tone={warnings.length > 0 ? "warning" : "accent"} message={[t("checkFirst"), ...warnings].join(" ")} />
  );
}
