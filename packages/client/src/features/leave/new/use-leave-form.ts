import type { CalendarDate } from "@hr/rules/calendar/dates";
import { parseInput } from "@hr/rules/input/parse-input";
import { needsApproval } from "@hr/rules/leave/check-request";
import { leaveInput } from "@hr/rules/leave/inputs";
import { wholeDays, type LeaveSpan } from "@hr/rules/leave/span";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useForm, type Form } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import type { Choice } from "../../../ui/fields/lookup-field.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import type { Category } from "../categories/use-categories.ts";
import { useNewLeaveText } from "./text.ts";

const PREVIEW = graphql(`
  query LeavePreview($input: LeaveInput!) {
    preview: leavePreview(input: $input) {
      counted
      unit
      charges {
        year
        amount
        left
      }
      replaced
      waitsForHr
      trips {
        start
        end
      }
    }
  }
`);

const REQUEST_LEAVE = graphql(`
  mutation RequestLeave($input: LeaveInput!) {
    requestLeave(input: $input)
  }
`);

export type Preview = ResultOf<typeof PREVIEW>["preview"];

export interface LeaveValues {
  person: Choice | null;
  categoryId: string;
  start: CalendarDate;
  end: CalendarDate;
  /** For a single day. Several days use `halfStart` and `halfEnd`. */
  part: "allDay" | "morning" | "afternoon" | "hours";
  halfStart: boolean;
  halfEnd: boolean;
  startTime: string;
  endTime: string;
  certificate: string;
  note: string;
}

export interface LeaveFormStart {
  person: Choice | null;
  categories: Category[];
  /** The day that is chosen at first, or empty. */
  date: CalendarDate;
}

interface LeaveForm {
  form: Form<LeaveValues>;
  category: Category | undefined;
  needsApproval: boolean;
  preview: Preview | undefined;
  /** Why the request would be refused as it stands. */
  objection: Error | null;
}

function spanOf({ start, end, part, halfStart, halfEnd, startTime, endTime }: LeaveValues): LeaveSpan {
  const days = wholeDays({ start, end });
  if (start !== end) return { ...days, halfStart, halfEnd };
  if (part === "hours") return { ...days, startTime, endTime };
  return { ...days, halfStart: part === "afternoon", halfEnd: part === "morning" };
}

function requestOf(values: LeaveValues): LeaveSpan & { memberId?: string; categoryId: string } {
  return { memberId: values.person?.id, categoryId: values.categoryId, ...spanOf(values) };
}

export function useLeaveForm({ person, categories, date }: LeaveFormStart): LeaveForm {
  const t = useNewLeaveText();
  const navigator = useNavigator();
  const { member } = useWorkplace();
  const requestLeave = useApiMutation(REQUEST_LEAVE);

  function categoryOf({ categoryId }: LeaveValues): Category | undefined {
    return categories.find(({ id }) => id === categoryId);
  }

  function goesToApprover(values: LeaveValues): boolean {
    return needsApproval(categoryOf(values) ?? { needsApproval: true }, { isOwn: values.person?.id === member.id });
  }

  const form = useForm<LeaveValues>({
    initial: {
      person,
      categoryId: categories[0]?.id ?? "",
      start: date,
      end: date,
      part: "allDay",
      halfStart: false,
      halfEnd: false,
      startTime: "",
      endTime: "",
      certificate: "",
      note: "",
    },
    async save(values) {
      if (!values.person) throw new Refusal("REQUIRED", { field: "person" });
      const certificate = categoryOf(values)?.needsCertificate ? values.certificate : "";
      await requestLeave({ input: parseInput(leaveInput, { ...requestOf(values), certificate, note: values.note }) });
      showToast(t(waits ? "sent" : "entered"));
      navigator.back();
    },
  });

  const input = requestOf(form.values);
  const isComplete = form.values.person !== null && leaveInput.safeParse(input).success;
  const { data, error, isPaused } = useApiQuery(
    PREVIEW,
    { input },
    { enabled: isComplete && !form.busy, preview: true },
  );
  const preview = isComplete && !error && !isPaused ? data?.preview : undefined;
  const waits: boolean = goesToApprover(form.values) || preview?.waitsForHr === true;
  return {
    form,
    category: categoryOf(form.values),
    needsApproval: waits,
    preview,
    objection: error,
  };
}
