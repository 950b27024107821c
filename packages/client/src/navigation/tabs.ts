/** The root stack's first route, which holds the tabs. Every other screen is pushed over it. */
export const TABS_ROUTE = "tabs";

/** Each tab is a stack of one screen, which gives it a native header. */
export function tabRoute(name: string): string {
  return `${name}Tab`;
}
