import { PUSH_CHANNEL } from "@hr/rules/notifications/topics";
import { Expo, type ExpoClientOptions } from "expo-server-sdk";
import type { FastifyBaseLogger } from "fastify";
import type { PushService } from "./push-service.ts";

const DEAD_TOKEN = "DeviceNotRegistered";

/** Faults are reported by their code alone: Expo's own wording quotes the token. */
export function expoPush(options: Partial<ExpoClientOptions>, log: Pick<FastifyBaseLogger, "error">): PushService {
  const expo = new Expo(options);
  return {
    async send({ token, title, body, path }) {
      const [ticket] = await expo.sendPushNotificationsAsync([
        { to: token, title, body, data: { path }, channelId: PUSH_CHANNEL, sound: "default", priority: "high" },
      ]);
      if (ticket?.status === "ok") return ticket.id;
      if (ticket?.details?.error === DEAD_TOKEN) return null;
      throw new Error(`Expo refused a push: ${ticket?.details?.error ?? "no reason given"}.`);
    },

    async findDeadTickets(ticketIds) {
      const dead: string[] = [];
      for (const chunk of expo.chunkPushNotificationReceiptIds(ticketIds)) {
        for (const [id, receipt] of Object.entries(await expo.getPushNotificationReceiptsAsync(chunk))) {
          if (receipt.status === "ok") continue;
          if (receipt.details?.error === DEAD_TOKEN) dead.push(id);
          else log.error({ reason: receipt.details?.error }, "A push was not delivered.");
        }
      }
      return dead;
    },
  };
}
