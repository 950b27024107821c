import type { Demo } from "./demo.ts";

export async function seedApprovals(_demo: Demo): Promise<void> {}
