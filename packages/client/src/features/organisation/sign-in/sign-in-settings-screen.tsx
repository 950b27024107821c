import type { SignInRequirement } from "@hr/rules/accounts/sign-in-requirements";
import type { ResultOf } from "gql.tada";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Banner } from "../../../ui/banner.tsx";
import { SwitchField } from "../../../ui/fields/switch-field.tsx";
import { Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { usePress } from "../../../ui/use-press.ts";
import { useSignInSettingsText } from "./text.ts";

const SETTINGS = graphql(`
  query SignInSettings {
    providerName: identityProviderName
    settings: signInSettings {
      required {
        singleSignOn
        secondFactor
      }
      met {
        singleSignOn
        secondFactor
      }
      outsideDomains {
        count
        names
      }
      withoutSecondFactor {
        count
        names
      }
    }
  }
`);

const SET_REQUIREMENT = graphql(`
  mutation SetSignInRequirement($requirement: SignInRequirement!, $required: Boolean!) {
    setSignInRequirement(requirement: $requirement, required: $required)
  }
`);

type Settings = ResultOf<typeof SETTINGS>["settings"];

export default function SignInSettingsScreen(): ReactNode {
  return (
    <Loaded query={useApiQuery(SETTINGS, {})}>
      {({ providerName, settings }) => (
        <Screen>
          <SecondFactorSection settings={settings} />
          {(providerName !== null || settings.required.singleSignOn) && <SingleSignOnSection settings={settings} />}
        </Screen>
      )}
    </Loaded>
  );
}

function namesOf({ count, names }: Settings["outsideDomains"]): string {
  return names.join(", ") + (count > names.length ? ", …" : "");
}

function SecondFactorSection({ settings }: { settings: Settings }): ReactNode {
  const t = useSignInSettingsText();
  const navigator = useNavigator();
  const { count } = settings.withoutSecondFactor;
  const setUp = { label: t("setUp"), onPress: () => navigator.open("secondFactor") };
  return (
    <Section padded>
      <RequirementSwitch requirement="secondFactor" settings={settings} />
      {!settings.met.secondFactor && <Banner message={t("ownFactorFirst")} action={setUp} />}
      {count > 0 && (
        <Banner tone="muted" title={t("withoutFactor", { count })} message={namesOf(settings.withoutSecondFactor)} />
      )}
    </Section>
  );
}

function SingleSignOnSection({ settings }: { settings: Settings }): ReactNode {
  const t = useSignInSettingsText();
  const { count } = settings.outsideDomains;
  return (
    <Section padded>
      <RequirementSwitch requirement="singleSignOn" settings={settings} />
      {!settings.met.singleSignOn && <Banner message={t("ownSingleSignOnFirst")} />}
      {count > 0 && (
        <Banner tone="warning" title={t("outsideDomains", { count })} message={namesOf(settings.outsideDomains)} />
      )}
    </Section>
  );
}

function RequirementSwitch({
  requirement,
  settings,
}: {
  requirement: SignInRequirement;
  settings: Settings;
}): ReactNode {
  const t = useSignInSettingsText();
  const confirm = useConfirm();
  const setRequirement = useApiMutation(SET_REQUIREMENT);
  const isOn = settings.required[requirement];

  const { press } = usePress(async () => {
    const count = requirement === "singleSignOn" ? settings.outsideDomains.count : 0;
    const effects = [t(`${requirement}Effect`), ...(count > 0 ? [t("lockedOut", { count })] : []), t("updateApp")];
    const question = { title: t(`${requirement}Question`), message: effects.join(" "), action: t("require") };
    if (isOn || (await confirm(question))) await setRequirement({ requirement, required: !isOn });
  });

  return (
    <SwitchField
      label={t(requirement)}
      hint={t(`${requirement}Hint`)}
      value={isOn}
      disabled={!settings.met[requirement]}
      onChange={press}
    />
  );
}
