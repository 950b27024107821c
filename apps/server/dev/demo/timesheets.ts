import type { Demo } from "./demo.ts";

export async function seedTimesheets(_demo: Demo): Promise<void> {}
