import { CommonActions, StackActions, useLinkTo, useNavigation, type NavigationAction } from "@react-navigation/native";
import type { ScreenName, ScreenParams } from "./screen-params.ts";
import { isAmong, useScreens } from "./screens-context.ts";
import { tabRoute, TABS_ROUTE } from "./tabs.ts";

type Open = <Name extends ScreenName>(
  name: Name,
  ...params: object extends ScreenParams[Name] ? [params?: ScreenParams[Name]] : [params: ScreenParams[Name]]
) => void;

interface Navigator {
  open: Open;
  /** Opens a screen in place of this one, as after a form that has made a record. */
  replace: Open;
  /** Opens an address, such as a notice's. */
  openPath: (path: string) => void;
  /** Changes this screen's own parameters, and so its address. */
  setParams: (params: Record<string, string | undefined>) => void;
  back: () => void;
}

export function useNavigator(): Navigator {
  const navigation = useNavigation();
  const openPath = useLinkTo();
  const { tabs } = useScreens();

  // A second tap, or an answer that comes after the screen was left, must not move the screen that is now shown.
  function leaveBy(action: NavigationAction): void {
    if (navigation.isFocused()) navigation.dispatch(action);
  }

  function go(move: "push" | "replace", name: ScreenName, params: object | undefined): void {
    const toTab = StackActions.popTo(TABS_ROUTE, { screen: tabRoute(name), params: { screen: name, params } });
    leaveBy(isAmong(tabs, name) ? toTab : StackActions[move](name, params));
  }

  return {
    open: (name, ...[params]) => go("push", name, params),
    replace: (name, ...[params]) => go("replace", name, params),
    openPath,
    setParams: (params) => navigation.dispatch(CommonActions.setParams(params)),
    back: () => leaveBy(CommonActions.goBack()),
  };
}
