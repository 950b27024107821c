import IdCard from "lucide-react-native/icons/id-card";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { defineText } from "../../../text/define-text.ts";
import { RecordList } from "../record-list.tsx";

const PROFILES = graphql(`
  query Profiles($search: String!, $page: PageInput) {
    page: profiles(search: $search, includeArchived: true, page: $page) {
      items {
        id
        name
        active
      }
      nextOffset
    }
  }
`);

const useText = defineText("profiles", {
  add: { en: "Add profile", it: "Aggiungi profilo" },
  empty: { en: "No profiles yet", it: "Ancora nessun profilo" },
  emptyHint: {
    en: "A profile groups people who share expense limits, such as Sales or Directors.",
    it: "Un profilo raggruppa chi ha gli stessi limiti di spesa, per esempio Commerciali o Dirigenti.",
  },
});

export default function ProfilesScreen(): ReactNode {
  const t = useText();
  const navigator = useNavigator();
  return (
    <RecordList
      document={PROFILES}
      empty={{ icon: IdCard, title: t("empty"), message: t("emptyHint") }}
      addLabel={t("add")}
      onOpen={(params) => navigator.open("profile", params)}
    />
  );
}
