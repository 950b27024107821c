export type ErasureRefusal = "ERASURE_BLOCKED" | "NOT_THEIR_NAME";
