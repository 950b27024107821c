export interface Push {
  token: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export interface PushService {
  /** Gives a ticket by which to ask after the push, or null if the token is dead. */
  send: (push: Push) => Promise<string | null>;
  /** Those of the tickets whose token has turned out to be dead. */
  findDeadTickets: (ticketIds: string[]) => Promise<string[]>;
}
