import { BULK_FIELDS } from "@hr/rules/people/bulk-change";
import type { ReactNode } from "react";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { profileLookup, siteLookup } from "../../organisation/lookups.ts";
import { DepartmentField } from "../department-field.tsx";
import { managersOtherThan } from "../lookups.ts";
import { usePeopleText } from "../text.ts";
import { useBulkText } from "./text.ts";
import { useChangeForm } from "./use-change-form.ts";

interface Props {
  memberIds: string[];
  onChanged: () => void;
  onClose: () => void;
}

export function ChangeSheet({ memberIds, onChanged, onClose }: Props): ReactNode {
  const t = useBulkText();
  const words = usePeopleText();
  const form = useChangeForm(memberIds, onChanged);
  const managers = managersOtherThan(memberIds.length === 1 ? memberIds[0] : undefined);
  const changing = form.values.field;

  return (
    <FormSheet form={form} title={t("changePeople", { count: memberIds.length })} onClose={onClose}>
      <form.Field name="field">
        {(field) => (
          <field.Segments label={t("what")} options={BULK_FIELDS.map((value) => ({ value, label: t(value) }))} />
        )}
      </form.Field>
      {changing === "manager" && (
        <form.Field name="managerId">
          {(field) => (
            <field.Lookup
              optional
              label={t("manager")}
              hint={t("managerHint")}
              noneLabel={words("noManager")}
              lookup={managers}
            />
          )}
        </form.Field>
      )}
      {changing === "department" && <form.Field name="department">{() => <DepartmentField />}</form.Field>}
      {changing === "site" && (
        <>
          <form.Field name="siteId">{(field) => <field.Lookup label={t("site")} lookup={siteLookup} />}</form.Field>
          <form.Field name="validFrom">
            {(field) => <field.Date label={t("validFrom")} hint={t("validFromHint")} />}
          </form.Field>
        </>
      )}
      {changing === "profile" && (
        <form.Field name="profileId">
          {(field) => <field.Lookup optional label={t("profile")} lookup={profileLookup} />}
        </form.Field>
      )}
    </FormSheet>
  );
}
