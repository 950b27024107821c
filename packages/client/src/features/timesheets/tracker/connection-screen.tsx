import { TRACKER_NAMES, TRACKER_SERVICES } from "@hr/rules/timesheets/tracker";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useTrackerText } from "./text.ts";
import { TIME_TRACKER, type Tracker } from "./time-tracker.ts";
import { useConnectionForm } from "./use-connection-form.ts";

const SERVICES = TRACKER_SERVICES.map((value) => ({ value, label: TRACKER_NAMES[value] }));
const ADDRESS_HINTS = {
  kimai: "kimaiAddress",
  clockify: "clockifyAddress",
  toggl: "proxyAddress",
  harvest: "proxyAddress",
} as const;

export default function ConnectionScreen(): ReactNode {
  const query = useApiQuery(TIME_TRACKER, {}, { fresh: true });
  return <Loaded query={query}>{({ tracker }) => <ConnectionForm tracker={tracker} />}</Loaded>;
}

function ConnectionForm({ tracker }: { tracker: Tracker | null }): ReactNode {
  const t = useTrackerText();
  const { form, found, test, disconnect } = useConnectionForm(tracker);
  const { service, address } = form.values;
  const workspace = service === "harvest" ? "account" : "workspace";
  const keepsToken = tracker?.service === service && tracker.address === address;

  return (
    <FormScreen form={form} otherActions={<Button kind="secondary" label={t("test")} onPress={test} />}>
      <form.Field name="service">{(field) => <field.Select label={t("service")} options={SERVICES} />}</form.Field>
      <form.Field name="address">
        {(field) => <field.Text kind="url" label={t("address")} hint={t(ADDRESS_HINTS[service])} />}
      </form.Field>
      {service !== "kimai" && (
        <form.Field name="workspace">
          {(field) => <field.Text kind="url" label={t(workspace)} hint={t(`${workspace}Hint`)} />}
        </form.Field>
      )}
      <form.Field name="token">
        {(field) => <field.Text kind="secret" label={t("token")} hint={t(keepsToken ? "tokenKept" : "tokenHint")} />}
      </form.Field>
      {found && <Banner tone="good" title={t("works")} message={t("found", { ...found })} />}
      {found?.people === 1 && <Banner tone="warning" message={t("onePerson")} />}
      <form.Field name="nightly">{(field) => <field.Switch label={t("nightly")} hint={t("nightlyHint")} />}</form.Field>
      {tracker && <Button kind="danger" label={t("disconnect")} onPress={disconnect} />}
    </FormScreen>
  );
}
