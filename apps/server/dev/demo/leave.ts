import type { Demo } from "./demo.ts";

export async function seedLeave(_demo: Demo): Promise<void> {}
