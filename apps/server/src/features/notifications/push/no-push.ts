import type { PushService } from "./push-service.ts";

/** For an operator who wants nothing sent to Expo. Each token counts as dead, so the server forgets it. */
export const noPush: PushService = {
  send: async () => null,
  findDeadTickets: async () => [],
};
