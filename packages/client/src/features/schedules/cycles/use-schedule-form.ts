import { FROM_THE_START, type Dated } from "@hr/rules/calendar/dated";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { parseInput } from "@hr/rules/input/parse-input";
import { scheduleInput, type Cycle } from "@hr/rules/schedules/schedule";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../../api/create-api.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useDatedValues } from "../../../forms/use-dated-values.ts";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { NOT_SAVED } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useRulePreview } from "../../people/terms/rule-preview.tsx";
import type { VersionedForm } from "../versions/versioned-form.ts";
import { PREVIEW_SCHEDULE, SAVE_SCHEDULE, type StoredSchedule } from "./documents.ts";

interface ScheduleValues extends Pick<StoredSchedule, "name" | "active" | "isDefault"> {
  versions: Dated[];
  validFrom: CalendarDate;
  cycle: Cycle;
}

const NEW_VERSION: Dated<Cycle> = { validFrom: FROM_THE_START, days: [], worksHolidays: false };

function valuesOf({ days, worksHolidays }: Cycle): Cycle {
  return { days, worksHolidays };
}

export function useScheduleForm(
  schedule: StoredSchedule | null,
  from: CalendarDate | undefined,
): VersionedForm<ScheduleValues, Cycle> {
  const navigator = useNavigator();
  const saveSchedule = useApiMutation(SAVE_SCHEDULE, COMPANY_WIDE_TIMEOUT_MS);
  const preview = useRulePreview();
  const dated = useDatedValues(schedule?.versions ?? [NEW_VERSION], from, valuesOf);

  const form = useEditForm<ScheduleValues>({
    initial: {
      name: schedule?.name ?? "",
      active: schedule?.active ?? true,
      isDefault: schedule?.isDefault ?? false,
      validFrom: dated.validFrom,
      versions: dated.versions,
      cycle: dated.initial,
    },
    isNew: !schedule,
    async save(values, revision) {
      const hasNewCycle = !schedule || dated.isChanged(values.validFrom, values.cycle);
      const input = parseInput(scheduleInput, {
        ...values,
        id: schedule?.id,
        carryForward: !dated.corrects,
        cycle: hasNewCycle ? values.cycle : null,
      });
      if (schedule && hasNewCycle && !(await preview.approve(PREVIEW_SCHEDULE, input))) return NOT_SAVED;

      await saveSchedule({ input }, revision);
      return navigator.back();
    },
  });
  return { form, dated, previewSheet: preview.sheet };
}
