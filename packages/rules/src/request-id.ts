/** What ties an error message to its line in the server's log. It is short enough to read out over the phone. */
export function requestIdOf(uuid: string): string {
  return uuid.slice(0, 8);
}

export const REQUEST_ID_HEADER = "x-request-id";
