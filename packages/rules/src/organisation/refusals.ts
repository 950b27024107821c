export type OrganisationRefusal =
  | "SIGN_UP_CLOSED"
  | "NAME_TAKEN"
  | "SITE_NAMES_ALIKE"
  | "LAST_SITE"
  | "LOGO_UNREADABLE"
  | "CURRENCY_LOCKED";
