import { clockedMinutes } from "@hr/rules/attendance/pairs";
import { alternates } from "@hr/rules/attendance/request";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { ResultOf } from "gql.tada";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useFailureText } from "../../refusals/use-failure-text.ts";
import { useAccessTo } from "../../session/use-access.ts";
import { useFormat } from "../../text/use-format.ts";
import { Badge } from "../../ui/badge.tsx";
import { Banner } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Row } from "../../ui/row.tsx";
import { Text } from "../../ui/text.tsx";
import { useCorrectionText } from "./correction/text.ts";
import { PunchRow } from "./punch-row.tsx";
import { readPunch, SHOWN_PUNCH, type ShownPunch } from "./shown-punch.ts";
import { useAttendanceText } from "./text.ts";

const REQUEST = graphql(
  `
    query AttendanceRequest($id: Id!) {
      request: attendanceRequest(id: $id) {
        memberId
        raisedByName
        date
        status
        cause
        smartWorking
        endsSmartWorking
        before {
          ...ShownPunch
        }
        after {
          ...ShownPunch
        }
      }
    }
  `,
  [SHOWN_PUNCH],
);

export default function RequestDetail({ id }: { id: string }): ReactNode {
  const query = useApiQuery(REQUEST, { id });
  return <Loaded query={query}>{({ request }) => <BeforeAndAfter request={request} />}</Loaded>;
}

function BeforeAndAfter({ request }: ResultOf<typeof REQUEST>): ReactNode {
  const t = useCorrectionText();
  const words = useAttendanceText();
  const failureText = useFailureText();
  const navigator = useNavigator();
  const { permissions } = useAccessTo(request);
  const { memberId, raisedByName, date, status, cause, smartWorking, endsSmartWorking } = request;
  const [before, after] = [request.before.map(readPunch), request.after.map(readPunch)];
  const changesPunches = cause !== "smartWorking";
  const isChangeWaiting = changesPunches && status === "submitted";

  return (
    <>
      {status === "replaced" && <Banner tone="muted" message={t("replaced")} />}
      {isChangeWaiting && !alternates(after) && (
        <Banner tone="warning" message={failureText(new Refusal("REQUESTED_DAY_IS_BROKEN"))} />
      )}
      {smartWorking && <Banner title={words("smartWorking")} message={t("smartWorking")} />}
      {endsSmartWorking && <Banner title={words("smartWorking")} message={t("endsSmartWorking")} />}
      {changesPunches && cause !== "correction" && <Banner message={words(cause)} />}
      {raisedByName && <Banner message={t("raisedBy", { name: raisedByName })} />}
      {changesPunches ? (
        <>
          <DayVersion
            title={t("before")}
            punches={before}
            other={after}
            mark={<Badge tone="bad" label={t("removed")} />}
          />
          <DayVersion
            title={t("after")}
            punches={after}
            other={before}
            mark={<Badge tone="accent" label={t("added")} />}
          />
        </>
      ) : (
        <DayVersion title={t("punches")} punches={after} other={before} mark={null} />
      )}
      {isChangeWaiting && permissions.includes("attendance.correct") && (
        <Button
          kind="secondary"
          icon={Pencil}
          label={words("changeRequest")}
          onPress={() => navigator.open("attendanceCorrection", { memberId, date })}
        />
      )}
    </>
  );
}

interface VersionProps {
  title: string;
  punches: ShownPunch[];
  other: ShownPunch[];
  /** Stands beside each punch that the other version lacks. */
  mark: ReactNode;
}

function DayVersion({ title, punches, other, mark }: VersionProps): ReactNode {
  const t = useAttendanceText();
  const format = useFormat();
  return (
    <Section title={title} aside={<Text variant="label">{format.duration(clockedMinutes(punches))}</Text>}>
      {punches.length === 0 && <Row title={t("noPunches")} />}
      {punches.map((punch) => (
        <PunchRow key={punch.id} punch={punch} badge={!other.some(({ id }) => id === punch.id) && mark} />
      ))}
    </Section>
  );
}
