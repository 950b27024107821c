import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { Row } from "../../../ui/row.tsx";
import { useBalancesText } from "./text.ts";

/** The two files that a company brings from its earlier system, in the order in which to import them. */
export function ImportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useBalancesText();
  const navigator = useNavigator();

  function open(screen: "importOpeningBalances" | "importBookedLeave"): void {
    onClose();
    navigator.open(screen);
  }

  return (
    <Sheet title={t("import")} onClose={onClose}>
      <Section>
        <Row title={t("openings")} subtitle={t("openingsHint")} onPress={() => open("importOpeningBalances")} />
        <Row title={t("bookedLeave")} subtitle={t("bookedLeaveHint")} onPress={() => open("importBookedLeave")} />
      </Section>
    </Sheet>
  );
}
