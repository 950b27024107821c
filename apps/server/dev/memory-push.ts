import { randomUUID } from "node:crypto";
import type { Push, PushService } from "../src/features/notifications/push/push-service.ts";

/** Keeps what would have been pushed, oldest first. A token among `deadTokens` acts as an uninstalled app's. */
export function memoryPush(): PushService & { sent: Push[]; deadTokens: Set<string> } {
  const sent: Push[] = [];
  const deadTokens = new Set<string>();
  const tokenOfTicket = new Map<string, string>();
  return {
    sent,
    deadTokens,
    async send(push) {
      if (deadTokens.has(push.token)) return null;
      const ticketId = randomUUID();
      tokenOfTicket.set(ticketId, push.token);
      sent.push(push);
      return ticketId;
    },
    findDeadTickets: async (ticketIds) => ticketIds.filter((id) => deadTokens.has(tokenOfTicket.get(id) ?? "")),
  };
}
