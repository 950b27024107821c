export const PUNCH = `mutation ($write: WriteInput!, $kind: PunchKind!, $at: Instant!, $sentAt: Instant!) {
  punch(write: $write, kind: $kind, at: $at, sentAt: $sentAt)
}`;

/**
 * A punch tapped at an instant that has passed. Gives its id. `sentAt` must agree with the server's clock,
 * so a test that has stopped that clock names its time.
 */
export function aPunch(user, kind: string, at: string, sentAt = new Date().toISOString()) {
  return user.send(PUNCH, { write: user.newWrite(), kind, at, sentAt });
}

/** In, Out, In, Out at these instants. Gives their ids. */
export async function somePunches(user, instants: string[], sentAt?: string) {
  const ids = [];
  for (const [index, at] of instants.entries()) ids.push(await aPunch(user, index % 2 ? "out" : "in", at, sentAt));
  return ids;
}
