import { inForceOn } from "@hr/rules/calendar/dated";
import Scale from "lucide-react-native/icons/scale";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { AssignableList } from "../assignment/assignable-list.tsx";
import { STORED_CONTRACTS } from "./documents.ts";
import { useContractSummary, useContractText } from "./text.ts";

export default function ContractsScreen(): ReactNode {
  const t = useContractText();
  const summaryOf = useContractSummary();
  const today = useToday();
  const query = useApiQuery(STORED_CONTRACTS, {});

  return (
    <AssignableList
      screen="contract"
      query={{ ...query, data: query.data?.contracts }}
      empty={{ icon: Scale, title: t("empty") }}
      addLabel={t("add")}
      summaryOf={({ versions }) => summaryOf(inForceOn(versions, today))}
    />
  );
}
