// The real queue, with a made-up command and server.
import { z } from "zod";
import { defineCommand } from "../src/sync/command.ts";
import { createQueue } from "../src/sync/create-queue.ts";
import { aPhone } from "./test-phone.tsx";

export const note = defineCommand("note.1", z.looseObject({ name: z.string() }), ({ name, ...plan }) => ({
  ...plan,
  send: (api, write) => api.request(name, write),
}));

/** A server that fails for the names in `failures`, and takes every other write. */
export function aServer(failures = {}) {
  return {
    failures,
    tries: [],
    received: [],
    isServing: async () => true,
    async request(name, write) {
      this.tries.push(write.id);
      if (this.failures[name]) throw this.failures[name];
      this.received.push(name);
    },
  };
}

export function startQueue(phone, api, memberId = "emma") {
  const queue = createQueue({ device: phone.device, api, memberId, commands: [note], showResults: async () => {} });
  return { ...queue, stop: queue.start() };
}

/** A phone on which these writes were queued offline, and the app then closed. */
export async function aPhoneWith(...payloads) {
  const phone = aPhone();
  phone.setOnline(false);
  const queue = startQueue(phone, aServer());
  for (const payload of payloads) await queue.add(note, payload);
  queue.stop();
  phone.setOnline(true);
  return phone;
}

export const settle = () => jest.advanceTimersByTimeAsync(0);
