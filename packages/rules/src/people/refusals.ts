export type PeopleRefusal = "EMAIL_TAKEN" | "NOT_A_MANAGER";
