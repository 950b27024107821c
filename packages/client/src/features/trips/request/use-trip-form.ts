import { addDays } from "@hr/rules/calendar/dates";
import { parseInput } from "@hr/rules/input/parse-input";
import { checkTripRequest, tripInput, tripPlanInput } from "@hr/rules/trips/trip-request";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useForm, type Form } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import { choiceOf, type Choice } from "../../../ui/fields/lookup-field.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import type { PrepaidItem, Trip } from "../trip-query.ts";
import { useTripRequestText } from "./text.ts";

const REQUEST_TRIP = graphql(`
  mutation RequestTrip($input: TripInput!) {
    requestTrip(input: $input)
  }
`);

const RESUBMIT_TRIP = graphql(`
  mutation ResubmitTrip($id: Id!, $input: TripInput!) {
    resubmitTrip(id: $id, input: $input)
  }
`);

const TRIP_PROJECT = graphql(`
  query TripProject($id: Id!) {
    project(id: $id) {
      customerName
    }
  }
`);

export interface TripValues extends Pick<Trip, "destination" | "abroad" | "purpose" | "start" | "end"> {
  project: Choice | null;
  customer: Choice | null;
  budget: string;
  advance: string;
  prepaidItems: PrepaidItem[];
}

/** The form of a new request, or of one that is to be sent again. */
export function useTripForm(trip: Trip | null): Form<TripValues> {
  const t = useTripRequestText();
  const money = useAccountingMoney();
  const navigator = useNavigator();
  const tomorrow = addDays(useToday(), 1);
  const request = useApiMutation(REQUEST_TRIP);
  const resubmit = useApiMutation(RESUBMIT_TRIP);

  return useForm<TripValues>({
    initial: {
      destination: trip?.destination ?? "",
      abroad: trip?.abroad ?? false,
      purpose: trip?.purpose ?? "",
      start: trip?.start ?? tomorrow,
      end: trip?.end ?? tomorrow,
      project: choiceOf(trip?.projectId, trip?.projectName),
      customer: choiceOf(trip?.customerId, trip?.customerName),
      budget: money.toTyped(trip?.budget),
      advance: trip?.advance ? money.toTyped(trip.advance) : "",
      prepaidItems: trip?.prepaidItems ?? [],
    },
    async save(values) {
      const input = parseInput(tripInput, {
        ...parseInput(tripPlanInput, values),
        projectId: values.project?.id,
        customerId: values.customer?.id,
        budget: money.parse(values.budget, "budget"),
        advance: money.parseOptional(values.advance, "advance") ?? 0,
        prepaidItems: values.prepaidItems,
      });
      checkTripRequest(input);

      if (trip) {
        await resubmit({ id: trip.id, input });
        navigator.back();
      } else {
        navigator.replace("trip", { id: (await request({ input })).requestTrip });
      }
      showToast(t("sent"));
    },
  });
}

/** The name of a project's customer, which leaves none to pick. */
export function useCustomerOf(project: Choice | null): string | null {
  const { data } = useApiQuery(TRIP_PROJECT, { id: project?.id ?? "" }, { enabled: project !== null });
  return data?.project.customerName ?? null;
}
