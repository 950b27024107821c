import { daysSoFar } from "@hr/rules/trips/trip-actions";
import { isOpenTrip } from "@hr/rules/trips/trip-lifecycle";
import BedDouble from "lucide-react-native/icons/bed-double";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useArea } from "../../../session/use-access.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { BudgetFigure } from "../budget-bar.tsx";
import { useTripsText } from "../text.ts";
import type { Trip } from "../trip-query.ts";
import { Statement, TRIP_STATEMENT, type TripStatement } from "./statement.tsx";
import { useTripText } from "./text.ts";
import { TripExpenses } from "./trip-expenses.tsx";

/** What an approved trip holds: its spend, expenses, allowances, hours and statement. */
export function TripRecords({ trip }: { trip: Trip }): ReactNode {
  const query = useApiQuery(TRIP_STATEMENT, { tripId: trip.id });
  return <Loaded query={query}>{({ statement }) => <Records trip={trip} statement={statement} />}</Loaded>;
}

function Records({ trip, statement }: { trip: Trip; statement: TripStatement }): ReactNode {
  const t = useTripText();
  const words = useTripsText();
  const format = useFormat();
  const navigator = useNavigator();
  const isOwn = useWorkplace().member.id === trip.memberId;
  const usesTimesheets = useArea("timesheets");
  const mayAdd = isOwn && isOpenTrip(trip.status);
  const hasAllowances = (mayAdd ? statement.allowanceDays : statement.claimedAllowanceDays) > 0;
  const hasHours = statement.workMinutes + statement.travelMinutes > 0;
  const hasMoney = statement.expenseCount > 0 || statement.paidAdvance > 0;
  const nearestDay = trip.status === "in_progress" ? daysSoFar(trip, trip.today).end : trip.start;
  if (!isOpenTrip(trip.status) && trip.status !== "closed" && !hasMoney) return null;

  return (
    <>
      <BudgetFigure label={words("spent")} spending={{ budget: trip.budget, spent: statement.spent }} />
      {isOwn && hasAllowances && (
        <Section>
          <Row
            icon={BedDouble}
            title={t("allowances")}
            subtitle={t("daysClaimed", { claimed: statement.claimedAllowanceDays, days: statement.allowanceDays })}
            onPress={() => navigator.open("tripAllowances", { tripId: trip.id })}
          />
        </Section>
      )}
      <TripExpenses trip={trip} count={statement.expenseCount} />
      {(usesTimesheets || hasHours) && (
        <Section title={t("hours")}>
          <Row title={t("workHours")} value={format.duration(statement.workMinutes)} />
          <Row title={t("travelHours")} value={format.duration(statement.travelMinutes)} />
          {usesTimesheets && mayAdd && (
            <Row
              icon={Plus}
              title={t("addHours")}
              onPress={() => navigator.open("timeEntry", { tripId: trip.id, date: nearestDay })}
            />
          )}
        </Section>
      )}
      {hasMoney && <Statement statement={statement} />}
    </>
  );
}
