import { ROLES } from "@hr/rules/accounts/roles";
import { LANGUAGES } from "@hr/rules/language";
import { LANGUAGE_NAMES } from "@hr/rules/people/labels";
import type { ReactNode } from "react";
import { boundFields } from "../../forms/bound-fields.tsx";
import { useCommonText } from "../../text/common-text.ts";
import { profileLookup } from "../organisation/lookups.ts";
import { managerLookup } from "./lookups.ts";
import { usePeopleText } from "./text.ts";

// Each language goes by its own name, so that anyone can find theirs.
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value][value] }));

export function LanguageField(): ReactNode {
  const t = usePeopleText();
  return <boundFields.Segments label={t("language")} options={LANGUAGE_OPTIONS} />;
}

export function RoleField(): ReactNode {
  const t = usePeopleText();
  const common = useCommonText();
  const options = ROLES.map((value) => ({ value, label: common(value), detail: t(`${value}Hint`) }));
  return <boundFields.Select label={t("role")} options={options} />;
}

export function ManagerField(): ReactNode {
  const t = usePeopleText();
  return <boundFields.Lookup label={t("managerName")} lookup={managerLookup} optional noneLabel={t("noManager")} />;
}

export function SuccessorField(): ReactNode {
  const t = usePeopleText();
  return (
    <boundFields.Lookup
      label={t("successor")}
      hint={t("successorHint")}
      lookup={managerLookup}
      optional
      noneLabel={t("noManager")}
    />
  );
}

export function ProfileField(): ReactNode {
  const t = usePeopleText();
  return <boundFields.Lookup label={t("profileName")} lookup={profileLookup} optional />;
}
