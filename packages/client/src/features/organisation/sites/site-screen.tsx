import { parseInput } from "@hr/rules/input/parse-input";
import { siteInput, type SiteInput } from "@hr/rules/organisation/inputs";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { ActiveSwitch } from "../../../forms/active-switch.tsx";
import { Editor } from "../../../forms/editor.tsx";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useSession, useWorkplace } from "../../../session/session-context.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { PlaceFields } from "../place-fields.tsx";
import { siteNameOf } from "../site-name.ts";
import { useOrganisationText } from "../text.ts";
import { useRegions, type Regions } from "../use-regions.ts";

const SITE = graphql(`
  query Site($id: Id!) {
    record: site(id: $id) {
      id
      name
      city
      country
      timeZone
      active
    }
  }
`);

const STAFF_COUNT = graphql(`
  query SiteStaffCount($id: Id!) {
    siteStaffCount(id: $id)
  }
`);

const SAVE_SITE = graphql(`
  mutation SaveSite($input: SiteInput!) {
    saveSite(input: $input)
  }
`);

export default function SiteScreen({ id }: { id?: string }): ReactNode {
  const query = useRegions();
  return (
    <Editor document={SITE} id={id}>
      {(site) => <Loaded query={query}>{(regions) => <SiteForm site={site} regions={regions} />}</Loaded>}
    </Editor>
  );
}

function SiteForm({ site, regions }: { site: SiteInput | null; regions: Regions }): ReactNode {
  const t = useOrganisationText();
  const navigator = useNavigator();
  const session = useSession();
  const { country, timeZone } = useWorkplace().organisation;
  const saveSite = useApiMutation(SAVE_SITE);
  const form = useEditForm({
    initial: site ?? { city: "", name: "", country, timeZone, active: true },
    isNew: !site,
    async save(values, revision) {
      await saveSite({ input: parseInput(siteInput, { ...values, name: siteNameOf(values) }) }, revision);
      await session.refresh();
      navigator.back();
    },
  });

  return (
    <FormScreen form={form}>
      <form.Field name="city">{(field) => <field.Text kind="name" label={t("city")} />}</form.Field>
      <form.Field name="name">
        {(field) => <field.Text kind="name" label={t("siteName")} hint={t("siteNameHint")} />}
      </form.Field>
      <PlaceFields regions={regions} place={form.values} countryHint={t("siteCountryHint")} onChange={form.set} />
      {site && <form.Field name="active">{() => <ActiveSwitch />}</form.Field>}
      {site?.id && !form.values.active ? <StaffWarning siteId={site.id} /> : null}
    </FormScreen>
  );
}

function StaffWarning({ siteId }: { siteId: string }): ReactNode {
  const t = useOrganisationText();
  const count = useApiQuery(STAFF_COUNT, { id: siteId }).data?.siteStaffCount ?? 0;
  return count > 0 && <Banner tone="warning" title={t("staff", { count })} message={t("staffStays")} />;
}
