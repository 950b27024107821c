export type KioskRefusal =
  | "PAIRING_CODE_WRONG"
  | "BADGE_UNKNOWN"
  | "PIN_WRONG"
  | "PIN_NEEDS_NUMBER"
  | "SITE_HAS_NOBODY";
