import type { Presence } from "@hr/rules/attendance/presence";
import { timeAtOffset } from "@hr/rules/calendar/instants";
import { useIsFocused } from "@react-navigation/native";
import type { ResultOf } from "gql.tada";
import UserCheck from "lucide-react-native/icons/user-check";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { Avatar } from "../../../ui/avatar.tsx";
import { Badge } from "../../../ui/badge.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { List } from "../../../ui/list.tsx";
import type { Tone } from "../../../ui/theme.ts";
import { useTeamText } from "./text.ts";

const TEAM_PRESENCE = graphql(`
  query TeamPresence($presence: Presence, $search: String!, $page: PageInput) {
    page: teamPresence(presence: $presence, search: $search, page: $page) {
      items {
        id
        name
        presence
        lastPunch {
          kind
          at
          offsetMinutes
          workDate
        }
      }
      nextOffset
    }
  }
`);

const PRESENCE_COUNTS = graphql(`
  query PresenceCounts {
    presenceCounts {
      presence
      people
    }
  }
`);

type Person = ResultOf<typeof TEAM_PRESENCE>["page"]["items"][number];

const TONES: Record<Presence, Tone> = {
  in: "good",
  remote: "accent",
  away: "warning",
  notIn: "muted",
  exempt: "muted",
};

export function TeamToday({ views }: { views: ReactNode }): ReactNode {
  const t = useTeamText();
  const navigator = useNavigator();
  const [search, setSearch] = useState("");
  const [presence, setPresence] = useState<Presence | null>(null);
  const polled = useIsFocused();
  const people = usePagedQuery(TEAM_PRESENCE, { presence, search }, { polled });
  const counts = useApiQuery(PRESENCE_COUNTS, {}, { polled }).data?.presenceCounts ?? [];
  const { smartWorkingEnabled } = useWorkplace().flags;
  const hiddenIfEmpty: Presence[] = smartWorkingEnabled ? ["exempt"] : ["exempt", "remote"];
  const filters = counts
    .filter((count) => count.people > 0 || !hiddenIfEmpty.includes(count.presence))
    .map((count) => ({ value: count.presence, label: t(count.presence), count: count.people }));

  const badge = (person: Person): ReactNode => <Badge tone={TONES[person.presence]} label={t(person.presence)} />;
  const lastPunch = ({ lastPunch: punch }: Person): string | null =>
    punch && t(`last_${punch.kind}`, { time: timeAtOffset(new Date(punch.at), punch.offsetMinutes) });

  return (
    <List
      query={people}
      header={
        <>
          {views}
          <Segments
            label={t("presence")}
            options={[{ value: null, label: t("everyone") }, ...filters]}
            value={presence}
            onChange={setPresence}
          />
          <SearchField value={search} onChange={setSearch} />
        </>
      }
      empty={{ icon: UserCheck, title: t("nobody"), message: t("nobodyHint") }}
      keyOf={({ id }) => id}
      row={(person) => ({
        leading: <Avatar name={person.name} />,
        title: person.name,
        subtitle: lastPunch(person),
        trailing: badge(person),
        onPress: () => navigator.open("attendanceDay", { memberId: person.id, date: person.lastPunch?.workDate }),
      })}
      columns={[
        { heading: t("person"), cell: ({ name }) => name },
        { heading: t("presence"), cell: badge },
        { heading: t("lastPunch"), cell: lastPunch },
      ]}
    />
  );
}
