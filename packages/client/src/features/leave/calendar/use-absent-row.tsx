import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { Avatar } from "../../../ui/avatar.tsx";
import type { RowProps } from "../../../ui/row.tsx";
import { useLeaveText } from "../text.ts";
import { LEAVE_SPAN, useLeaveFormat } from "../use-leave-format.ts";
import { useTeamCalendarText } from "./text.ts";

export const ABSENCE = graphql(
  `
    fragment AbsenceFacts on Absence {
      ...LeaveSpan
      pending
      categoryName
      destination
    }
  `,
  [LEAVE_SPAN],
);

export const ABSENT_PERSON = graphql(
  `
    fragment AbsentPerson on AbsentPerson {
      id
      name
      absences {
        ...AbsenceFacts
      }
    }
  `,
  [ABSENCE],
);

export type AbsentPerson = ResultOf<typeof ABSENT_PERSON>;
export type Absence = AbsentPerson["absences"][number];

export function useAbsenceText(): (absence: Absence) => string {
  const t = useTeamCalendarText();
  const words = useLeaveText();
  const format = useLeaveFormat();

  return (absence) => {
    const { categoryName, destination, pending } = absence;
    const reason = destination ? t("tripTo", { destination }) : (categoryName ?? t("away"));
    return [format.span(absence), reason, pending && words("submitted")].filter(Boolean).join(" · ");
  };
}

export function useAbsentRow(): (person: AbsentPerson) => RowProps {
  const describe = useAbsenceText();
  return ({ name, absences }) => ({
    leading: <Avatar name={name} />,
    title: name,
    subtitle: absences.map(describe).join("\n"),
  });
}
