import type { Demo } from "./demo.ts";

export async function seedExpenses(_demo: Demo): Promise<void> {}
