import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { RecordList } from "../record-list.tsx";
import { useOrganisationText } from "../text.ts";
import { zoneName } from "../use-regions.ts";

const SITES = graphql(`
  query Sites($search: String!, $page: PageInput) {
    page: sites(search: $search, includeArchived: true, page: $page) {
      items {
        id
        name
        city
        timeZone
        active
      }
      nextOffset
    }
  }
`);

export default function SitesScreen(): ReactNode {
  const t = useOrganisationText();
  const navigator = useNavigator();
  return (
    <RecordList
      document={SITES}
      empty={{ icon: MapPin, title: t("addSite") }}
      addLabel={t("addSite")}
      subtitleOf={({ name, city, timeZone }) =>
        city === name ? zoneName(timeZone) : `${city} · ${zoneName(timeZone)}`
      }
      onOpen={(params) => navigator.open("site", params)}
    />
  );
}
