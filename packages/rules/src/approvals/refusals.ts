export type ApprovalsRefusal = "ALREADY_DECIDED" | "COMMENT_REQUIRED";
