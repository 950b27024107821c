import Handshake from "lucide-react-native/icons/handshake";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { RecordList } from "../record-list.tsx";
import { useCustomersText } from "./text.ts";

const CUSTOMERS = graphql(`
  query Customers($search: String!, $page: PageInput) {
    page: customers(search: $search, includeArchived: true, page: $page) {
      items {
        id
        name
        active
      }
      nextOffset
    }
  }
`);

export default function CustomersScreen(): ReactNode {
  const t = useCustomersText();
  const navigator = useNavigator();
  return (
    <RecordList
      document={CUSTOMERS}
      empty={{ icon: Handshake, title: t("empty"), message: t("emptyHint") }}
      addLabel={t("add")}
      onOpen={(params) => navigator.open("customer", params)}
      onImport={() => navigator.open("importCustomers")}
    />
  );
}
