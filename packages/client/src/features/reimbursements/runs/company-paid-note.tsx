import type { ReactNode } from "react";
import { Banner } from "../../../ui/banner.tsx";
import { useRunsText } from "./text.ts";

export function CompanyPaidNote({ count }: { count: number }): ReactNode {
  const t = useRunsText();
  return count > 0 && <Banner tone="muted" message={t("companyPaid", { count })} />;
}
