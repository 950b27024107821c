import { usesAttendance } from "@hr/rules/organisation/areas";
import { STANDARD_RULES } from "@hr/rules/schedules/contract";
import { CONTRACT_PRESETS, rulesOfPreset, type ContractPreset } from "@hr/rules/schedules/presets";
import { useState, type ReactNode } from "react";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../../api/create-api.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { ActiveSwitch } from "../../../forms/active-switch.tsx";
import { FormScreen } from "../../../forms/form-frames.tsx";
import type { Form } from "../../../forms/use-form.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useLocale } from "../../../text/locale.ts";
import { Banner } from "../../../ui/banner.tsx";
import { SelectField } from "../../../ui/fields/select-field.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useVersionsText } from "../versions/text.ts";
import { isRemovable, RemoveVersionButton, ValidFromField, VersionList } from "../versions/version-parts.tsx";
import { withRecord } from "../versions/versioned-form.ts";
import { BandFields } from "./band-fields.tsx";
import { ChangedRules } from "./changed-rules.tsx";
import { REMOVE_CONTRACT_VERSION, STORED_CONTRACTS, type LeaveCategory } from "./documents.ts";
import { AllowanceFields, CountingFields, ExtraTimeFields, FullTimeFields, LimitFields } from "./rule-fields.tsx";
import { ruleValuesOf } from "./rule-values.ts";
import { useContractSummary, useContractText } from "./text.ts";
import { useContractForm, type ContractFormProps, type ContractValues } from "./use-contract-form.ts";

/** With `from`, it corrects the version that starts on that date. */
export default function ContractScreen({ id, from }: { id?: string; from?: string }): ReactNode {
  const query = withRecord(useApiQuery(STORED_CONTRACTS, {}, { fresh: true }), ({ contracts }) => contracts, id);
  return (
    <Loaded query={query}>
      {({ record, items, categories }) => (
        <ContractForm contract={record} items={items} categories={categories} from={from} />
      )}
    </Loaded>
  );
}

function ContractForm(props: ContractFormProps): ReactNode {
  const words = useVersionsText();
  const summaryOf = useContractSummary();
  const removeVersion = useApiMutation(REMOVE_CONTRACT_VERSION, COMPANY_WIDE_TIMEOUT_MS);
  const { form, dated, previewSheet } = useContractForm(props);
  const countsTime = usesAttendance(useWorkplace().flags);
  const { contract, items, categories } = props;

  const removeButton = contract && isRemovable(dated) && (
    <RemoveVersionButton form={form} remove={() => removeVersion({ id: contract.id, validFrom: dated.validFrom })} />
  );

  return (
    <FormScreen form={form} otherActions={removeButton}>
      {!contract && <PresetField form={form} categories={categories} />}
      <form.Field name="name">{(field) => <field.Text label={words("name")} />}</form.Field>
      {contract && (
        <form.Field
          name="validFrom"
          listeners={{ onChange: ({ value }) => form.set("rules", dated.moveTo(value, form.values.rules)) }}
        >
          {() => <ValidFromField corrects={dated.corrects} />}
        </form.Field>
      )}
      <ChangedRules form={form} {...props} />
      <Section padded>
        {countsTime && <ExtraTimeFields form={form} />}
        <FullTimeFields form={form} />
      </Section>
      {countsTime && <BandFields form={form} items={items} />}
      <AllowanceFields form={form} />
      {countsTime && <CountingFields form={form} />}
      {countsTime && <LimitFields form={form} />}
      <form.Field name="isDefault">{(field) => <field.Switch label={words("isDefault")} />}</form.Field>
      {contract && <form.Field name="active">{() => <ActiveSwitch />}</form.Field>}
      {contract && <VersionList screen="contract" record={contract} opened={dated} summaryOf={summaryOf} />}
      {previewSheet}
    </FormScreen>
  );
}

function PresetField({ form, categories }: { form: Form<ContractValues>; categories: LeaveCategory[] }): ReactNode {
  const t = useContractText();
  const { language, tag } = useLocale();
  const [preset, setPreset] = useState<ContractPreset | null>(null);
  const nameOf = (each: ContractPreset | null): string => each?.name[language] ?? "";
  const options = [null, ...Object.values(CONTRACT_PRESETS)].map((value) => ({
    value,
    label: nameOf(value) || t("noPreset"),
  }));

  function choose(chosen: ContractPreset | null): void {
    const withBalance = categories.filter(({ active, deducts }) => active && deducts);
    form.set("rules", ruleValuesOf(chosen ? rulesOfPreset(chosen, withBalance) : STANDARD_RULES, categories, tag));
    if (form.values.name === nameOf(preset)) form.set("name", nameOf(chosen));
    setPreset(chosen);
  }

  return (
    <>
      <SelectField label={t("preset")} options={options} value={preset} onChange={choose} />
      {preset && <Banner tone="warning" title={t("confirmPreset")} message={preset.note[language]} />}
    </>
  );
}
