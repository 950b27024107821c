import { daysBetween } from "@hr/rules/calendar/dates";
import { mayExtend } from "@hr/rules/trips/trip-actions";
import { isOpenTrip } from "@hr/rules/trips/trip-lifecycle";
import { useState, type ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useAccessTo } from "../../../session/use-access.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Text } from "../../../ui/text.tsx";
import { ApprovalTrail } from "../../approvals/approval-trail.tsx";
import { ChangeButton } from "../change/change-button.tsx";
import { WaitingChange } from "../change/waiting-change.tsx";
import { RequestFacts } from "../request-facts.tsx";
import { TripStatusBadge } from "../status-badge.tsx";
import { useTripsText } from "../text.ts";
import { TRIP, type Trip } from "../trip-query.ts";
import { AdvanceCorrection } from "./advance-correction.tsx";
import { CloseTripSheet } from "./close-trip-sheet.tsx";
import { ExtendTripButton } from "./extend-trip-button.tsx";
import { PayAdvanceSheet } from "./pay-advance-sheet.tsx";
import { useTripText } from "./text.ts";
import { TripRecords } from "./trip-records.tsx";
import { useTripActions, type TripSheet } from "./use-trip-actions.ts";

export default function TripScreen({ id }: { id: string }): ReactNode {
  const query = useApiQuery(TRIP, { id });
  return <Loaded query={query}>{({ record }) => <TripPage trip={record} />}</Loaded>;
}

function TripPage({ trip }: { trip: Trip }): ReactNode {
  const t = useTripText();
  const access = useAccessTo(trip);
  const [sheet, setSheet] = useState<TripSheet | null>(null);
  const { main, cancel } = useTripActions(trip, setSheet);
  const { isOwn, permissions } = access;
  const isOver = trip.status === "in_progress" && trip.end < trip.today && !trip.waitingChange;
  const buttons = main.map((action) => <Button key={action.label} {...action} />);

  return (
    <Screen footer={buttons.length > 0 && <Actions>{buttons}</Actions>}>
      <Heading trip={trip} withTraveller={!isOwn} />
      {isOwn && isOver && <Banner message={t("ended")} />}
      {isOwn && trip.status === "closed" && <Banner tone="muted" message={t("lateExpense")} />}
      <WaitingChange trip={trip} />
      {permissions.includes("trips.view") && <TripRecords trip={trip} />}
      <RequestFacts trip={trip} />
      <AdvanceCorrection trip={trip} onPay={() => setSheet("payAdvance")} />
      <ApprovalTrail subjectId={trip.id} />
      {isOpenTrip(trip.status) && isOwn && <ChangeButton trip={trip} />}
      {isOpenTrip(trip.status) && mayExtend(access) && !trip.waitingChange && <ExtendTripButton trip={trip} />}
      {cancel && <Button {...cancel} />}
      {sheet === "close" && <CloseTripSheet trip={trip} onClose={() => setSheet(null)} />}
      {sheet === "payAdvance" && <PayAdvanceSheet trip={trip} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

function Heading({ trip, withTraveller }: { trip: Trip; withTraveller: boolean }): ReactNode {
  const t = useTripsText();
  const format = useFormat();
  const days = t("days", { count: daysBetween(trip.start, trip.end) + 1 });
  return (
    <Stack gap="xs">
      <Inline>
        <Stack grow>
          <Text variant="title" role="heading">
            {trip.destination}
          </Text>
        </Stack>
        <TripStatusBadge status={trip.status} />
      </Inline>
      <Text variant="small" colour="muted">
        {[withTraveller && trip.travellerName, format.period(trip), days].filter(Boolean).join(" · ")}
      </Text>
    </Stack>
  );
}
