import { z } from "zod";
import { defineJob } from "../jobs/job.ts";

const RETRIES = 5;

export const mailJob = defineJob({
  name: "sendMail",
  lane: "mail",
  payload: z.object({ to: z.string(), subject: z.string(), text: z.string() }),
  maxAttempts: 1 + RETRIES,
  run: ({ runtime }, mail) => runtime.mailer.send(mail),
});
