import type { LinkingOptions, ParamListBase } from "@react-navigation/native";
import type { NamedScreen } from "../navigation/screens-context.ts";
import { tabRoute, TABS_ROUTE } from "../navigation/tabs.ts";

/** Each screen's address. One opened by its address has the tabs beneath it, so Back always leads somewhere. */
export function linkingOf(
  prefixes: string[],
  tabs: NamedScreen[],
  pushed: NamedScreen[],
): LinkingOptions<ParamListBase> {
  const tabPaths = tabs.map(({ name, path }) => [tabRoute(name), { screens: { [name]: path } }]);
  const paths = [
    [TABS_ROUTE, { screens: Object.fromEntries(tabPaths) }],
    ...pushed.map(({ name, path }) => [name, path]),
  ];
  return { prefixes, config: { initialRouteName: TABS_ROUTE, screens: Object.fromEntries(paths) } };
}
