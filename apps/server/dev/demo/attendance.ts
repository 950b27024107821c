import type { Demo } from "./demo.ts";

export async function seedAttendance(_demo: Demo): Promise<void> {}
