/** A clock whose hands make a tick. The phone's icons are drawn from it too. */
export const LOGO = { side: 64, corner: 15, dialRadius: 19, hands: "M24 31l7 6 11-13", strokeWidth: 4 };
