import type { CalendarDate } from "@hr/rules/calendar/dates";
import { parseInput } from "@hr/rules/input/parse-input";
import { bulkChangeInput, type BulkField } from "@hr/rules/people/bulk-change";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../../api/create-api.ts";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { NOT_SAVED, useForm, type Form } from "../../../forms/use-form.ts";
import { useToday } from "../../../session/use-site-clock.ts";
import type { Choice } from "../../../ui/fields/lookup-field.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { useBulkText } from "./text.ts";

const CHANGE_PEOPLE = graphql(`
  mutation ChangePeople($input: BulkChangeInput!) {
    count: changePeople(input: $input)
  }
`);

interface Values {
  field: BulkField;
  managerId: Choice | null;
  department: string;
  siteId: Choice | null;
  validFrom: CalendarDate;
  profileId: Choice | null;
}

export function useChangeForm(memberIds: string[], onChanged: () => void): Form<Values> {
  const t = useBulkText();
  const confirm = useConfirm();
  const changePeople = useApiMutation(CHANGE_PEOPLE, COMPANY_WIDE_TIMEOUT_MS);

  return useForm<Values>({
    initial: {
      field: "manager",
      managerId: null,
      department: "",
      siteId: null,
      validFrom: useToday(),
      profileId: null,
    },
    async save({ field, managerId, department, siteId, validFrom, profileId }) {
      // The schema keeps only the value that goes with the field.
      const input = parseInput(bulkChangeInput, {
        memberIds,
        field,
        managerId: managerId?.id ?? null,
        department: department.trim() || null,
        siteId: siteId?.id,
        validFrom,
        profileId: profileId?.id ?? null,
      });
      if (Object.values(input).includes(null)) {
        const message = t("emptyMessage", { field: t(field) });
        if (!(await confirm({ title: t("emptyTitle"), message, action: t("emptyAction") }))) return NOT_SAVED;
      }
      showToast(t("changed", await changePeople({ input })));
      return onChanged();
    },
  });
}
