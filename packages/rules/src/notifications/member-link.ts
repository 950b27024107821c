const MARK = "#member=";

/** Names the member that a link is for, so that someone in several organisations arrives in the right one. */
export function memberLink(address: string, memberId: string): string {
  return `${address}${MARK}${memberId}`;
}

export interface Link {
  address: string;
  memberId: string | null;
}

export function readLink(link: string): Link {
  const [address = "", memberId = null] = link.split(MARK);
  return { address, memberId };
}
