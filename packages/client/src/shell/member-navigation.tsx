import {
  CommonActions,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type ParamListBase,
} from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";
import { useDevice } from "../device/device-context.ts";
import { NoticeToasts } from "../features/notifications/notice-toasts.tsx";
import { ScreensContext } from "../navigation/screens-context.ts";
import { tabRoute, TABS_ROUTE } from "../navigation/tabs.ts";
import { useWorkplace } from "../session/session-context.ts";
import { useLinkSource } from "../session/use-link-source.ts";
import { useLocale } from "../text/locale.ts";
import { Stack as Column, Inline } from "../ui/layout/stack.tsx";
import { useIsWide } from "../ui/theme.ts";
import { linkingOf } from "./linking.ts";
import { screensOf } from "./member-screens.ts";
import { Stack, stackScreen } from "./member-stack.tsx";
import { MemberTabs } from "./member-tabs.tsx";
import { isInSidebar } from "./menus/menu.ts";
import { sectionOf } from "./menus/sidebar-section.ts";
import { Sidebar } from "./menus/sidebar.tsx";
import { useNavigationTheme } from "./use-navigation-theme.ts";
import { useStackOptions } from "./use-stack-options.tsx";

const WITHOUT_BACK = { headerBackVisible: false, headerLeft: () => null };

export function MemberNavigation({ clockingOnly }: { clockingOnly: boolean }): ReactNode {
  const { linkPrefixes } = useDevice().installation;
  const stackOptions = useStackOptions();
  const { language } = useLocale();
  const theme = useNavigationTheme();
  const wide = useIsWide();
  const navigation = useNavigationContainerRef<ParamListBase>();
  const { member, flags } = useWorkplace();
  const memberScreens = useMemo(() => screensOf(member, flags, clockingOnly), [member, flags, clockingOnly]);
  const { allowed, tabs } = memberScreens;
  const pushed = useMemo(() => allowed.filter((screen) => !tabs.includes(screen)), [allowed, tabs]);
  const linking = useMemo(() => linkingOf(linkPrefixes, tabs, pushed), [linkPrefixes, tabs, pushed]);
  const { links, onReady } = useLinkSource(!clockingOnly);

  function openSection(name: string): void {
    if (tabs.some((tab) => tab.name === name))
      navigation.dispatch(StackActions.popTo(TABS_ROUTE, { screen: tabRoute(name) }));
    else navigation.dispatch(CommonActions.reset({ index: 1, routes: [{ name: TABS_ROUTE }, { name }] }));
  }

  return (
    <ScreensContext value={memberScreens}>
      <NavigationContainer ref={navigation} theme={theme} linking={{ ...linking, ...links }} onReady={onReady}>
        <Stack.Navigator
          screenOptions={stackOptions}
          layout={({ state, children }) => (
            <Inline gap="none" align="stretch" grow>
              {wide && <Sidebar current={sectionOf(state, allowed, tabs)} onOpen={openSection} />}
              <Column gap="none" grow>
                {children}
              </Column>
            </Inline>
          )}
        >
          <Stack.Screen name={TABS_ROUTE} options={{ headerShown: false }}>
            {() => <MemberTabs tabs={tabs} />}
          </Stack.Screen>
          {pushed.map((screen) =>
            stackScreen(screen, { title: screen.title[language], ...(wide && isInSidebar(screen) && WITHOUT_BACK) }),
          )}
        </Stack.Navigator>
        {!clockingOnly && <NoticeToasts />}
      </NavigationContainer>
    </ScreensContext>
  );
}
