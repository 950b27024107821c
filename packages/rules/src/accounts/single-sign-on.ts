/** Where the server sends the identity provider's answer on to. The answer follows the `#`, so no server logs it. */
export const ANSWER_ADDRESSES = { web: "/signed-in#", mobile: "hrtimesheet://signed-in#" };

/** The provider's answer in the address at which an app was opened, or null for any other address. */
export function answerIn(address: string): string | null {
  const start = Object.values(ANSWER_ADDRESSES).find((each) => address.startsWith(each));
  return start ? address.slice(start.length) : null;
}
