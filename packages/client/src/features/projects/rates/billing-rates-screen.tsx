import Tag from "lucide-react-native/icons/tag";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { Header } from "../../../navigation/header.tsx";
import { BILLING_RATE, BillingRateSheet } from "./billing-rate-sheet.tsx";
import { RateList } from "./rate-list.tsx";
import { useRatesText } from "./text.ts";

const BILLING_RATES = graphql(
  `
    query BillingRates($search: String!, $projectId: Id, $page: PageInput) {
      page: billingRates(search: $search, projectId: $projectId, page: $page) {
        items {
          ...BillingRateFacts
        }
        nextOffset
      }
    }
  `,
  [BILLING_RATE],
);

const PROJECT = graphql(`
  query ProjectOfRates($id: Id!) {
    project(id: $id) {
      id
      name
    }
  }
`);

export default function BillingRatesScreen({ projectId }: { projectId?: string }): ReactNode {
  const t = useRatesText();
  const [search, setSearch] = useState("");
  const rates = usePagedQuery(BILLING_RATES, { search, projectId });
  const project = useApiQuery(PROJECT, { id: projectId ?? "" }, { enabled: projectId !== undefined }).data?.project;
  return (
    <>
      {project && <Header title={t("ratesOf", { name: project.name })} />}
      <RateList
        query={rates}
        search={search}
        onSearch={setSearch}
        hint={t("billingRatesHint")}
        empty={{ icon: Tag, title: t("noBillingRates"), message: t("noBillingRatesHint") }}
        addLabel={t("add")}
        groupOf={(rate) => ({ key: rate.projectId ?? "customers", title: rate.projectName ?? t("customers") })}
        titleOf={({ customerName, memberName }) => customerName ?? memberName ?? t("wholeProject")}
        sheet={(props) => <BillingRateSheet {...props} project={project ?? null} />}
      />
    </>
  );
}
