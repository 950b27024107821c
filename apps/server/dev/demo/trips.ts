import type { Demo } from "./demo.ts";

export async function seedTrips(_demo: Demo): Promise<void> {}
