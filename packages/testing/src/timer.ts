import { randomUUID } from "node:crypto";

export const START_TIMER =
  "mutation ($write: WriteInput!, $input: TimerStartInput!) { startTimer(write: $write, input: $input) }";
export const STOP_TIMER = `mutation ($write: WriteInput!, $id: Id!, $stoppedAt: Instant!, $typed: TypedRunInput, $editedFrom: Id) {
  stopTimer(write: $write, id: $id, stoppedAt: $stoppedAt, typed: $typed, editedFrom: $editedFrom)
}`;
export const DISCARD_TIMER = "mutation ($write: WriteInput!, $id: Id!) { discardTimer(write: $write, id: $id) }";

/** Gives the run's id. */
export async function startTimer(user, startedAt: string, line = {}) {
  const input = { id: randomUUID(), startedAt, ...line };
  await user.send(START_TIMER, { write: user.newWrite(), input });
  return input.id;
}

export function stopTimer(user, id: string, stoppedAt: string, details = {}) {
  return user.send(STOP_TIMER, { write: user.newWrite(), id, stoppedAt, ...details });
}
