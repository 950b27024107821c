export type OrganisationRefusal = "SIGN_UP_CLOSED" | "PROJECT_CODE_TAKEN";
