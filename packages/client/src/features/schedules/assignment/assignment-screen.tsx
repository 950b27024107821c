import { addDays } from "@hr/rules/calendar/dates";
import { MAX_GROUPS } from "@hr/rules/people/inputs";
import Plus from "lucide-react-native/icons/plus";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { FormScreen } from "../../../forms/form-frames.tsx";
import type { Form } from "../../../forms/use-form.ts";
import { Button, IconButton } from "../../../ui/button.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { CycleStartField } from "../../people/terms/cycle-start-field.tsx";
import { useTermsText } from "../../people/terms/text.ts";
import { optionsOf, rotationOn, useTermsChoices, type TermsChoices } from "../../people/terms/use-terms-choices.ts";
import { PeopleField } from "./people-field.tsx";
import { useAssignmentText } from "./text.ts";
import { UNCHANGED, useAssignmentForm, type AssignmentValues } from "./use-assignment-form.ts";
import { useStaff, type StaffMember } from "./use-staff.ts";

interface Props {
  choices: TermsChoices;
  staff: StaffMember[];
}

export default function AssignmentScreen(): ReactNode {
  const choicesQuery = useTermsChoices();
  const staffQuery = useStaff();
  return (
    <Loaded query={choicesQuery}>
      {(choices) => <Loaded query={staffQuery}>{(staff) => <AssignmentForm choices={choices} staff={staff} />}</Loaded>}
    </Loaded>
  );
}

function AssignmentForm({ choices, staff }: Props): ReactNode {
  const t = useAssignmentText();
  const words = useTermsText();
  const { form, previewSheet } = useAssignmentForm(choices);
  const unchanged = { value: UNCHANGED, label: t("unchanged") };
  const schedules = [unchanged, ...optionsOf(choices.schedules), { value: null, label: words("ownHours") }];

  return (
    <FormScreen form={form}>
      <form.Field name="validFrom">
        {(field) => <field.Date label={words("validFrom")} hint={words("validFromHint")} />}
      </form.Field>
      <form.Field name="scheduleId">
        {(field) => <field.Select<string | null> label={words("schedule")} options={schedules} />}
      </form.Field>
      <form.Field name="contractId">
        {(field) => <field.Select label={words("contract")} options={[unchanged, ...optionsOf(choices.contracts)]} />}
      </form.Field>
      <GroupFields form={form} choices={choices} staff={staff} />
      {previewSheet}
    </FormScreen>
  );
}

function GroupFields({ form, choices, staff }: Props & { form: Form<AssignmentValues> }): ReactNode {
  const t = useAssignmentText();
  const { validFrom, scheduleId, groups } = form.values;
  const days = rotationOn(choices, scheduleId, validFrom);

  /** A new group is offered the week after the last one's. */
  function addGroup(): void {
    const cycleStart = addDays(groups.at(-1)?.cycleStart ?? validFrom, -7);
    form.set("groups", [...groups, { memberIds: [], cycleStart }]);
  }

  function fieldsOf(index: number): ReactNode {
    const number = index + 1;
    const others = groups.filter((_, position) => position !== index);
    const taken = new Set(others.flatMap(({ memberIds }) => memberIds));
    return (
      <Section
        key={index}
        padded
        title={others.length > 0 ? t("group", { number }) : undefined}
        aside={
          <IconButton icon={Trash2} label={t("removeGroup", { number })} onPress={() => form.set("groups", others)} />
        }
      >
        <form.Field name={`groups[${index}].memberIds`}>
          {() => <PeopleField staff={staff.filter(({ id }) => !taken.has(id))} />}
        </form.Field>
        {days && (
          <form.Field name={`groups[${index}].cycleStart`}>
            {() => <CycleStartField days={days} shifts={choices.shifts} date={validFrom} />}
          </form.Field>
        )}
      </Section>
    );
  }

  return (
    <>
      {groups.map((_, index) => fieldsOf(index))}
      {days && groups.length < MAX_GROUPS && (
        <Button kind="secondary" icon={Plus} label={t("addGroup")} onPress={addGroup} />
      )}
    </>
  );
}
