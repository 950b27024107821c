import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigationState } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RestingTabContext } from "../api/resting-tab-context.ts";
import type { MenuEntry } from "../navigation/define-screen.ts";
import type { NamedScreen } from "../navigation/screens-context.ts";
import { tabRoute } from "../navigation/tabs.ts";
import { useIsQueueEmpty } from "../sync/queue-context.ts";
import { defineText } from "../text/define-text.ts";
import { useLocale } from "../text/locale.ts";
import { Icon } from "../ui/icon.tsx";
import { useColours, useIsWide } from "../ui/theme.ts";
import { Stack, stackScreen } from "./member-stack.tsx";

const BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator();

// VoiceOver learns that a button is a tab from its label, which the navigator would write in English.
const useText = defineText("tabs", {
  tab: { en: "{{title}}, tab, {{place}} of {{total}}", it: "{{title}}, scheda, {{place}} di {{total}}" },
});

export function MemberTabs({ tabs }: { tabs: NamedScreen[] }): ReactNode {
  const t = useText();
  const { language } = useLocale();
  const colours = useColours();
  const { bottom } = useSafeAreaInsets();
  const tabBarStyle = useIsWide() ? styles.hidden : { height: BAR_HEIGHT + bottom };
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarStyle,
        tabBarInactiveTintColor: colours.muted,
        // Five labels have no room to grow.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
      }}
    >
      {tabs.map((screen, index) => (
        <Tabs.Screen
          key={screen.name}
          name={tabRoute(screen.name)}
          options={{
            title: screen.title[language],
            tabBarAccessibilityLabel: Platform.select({
              ios: t("tab", { title: screen.title[language], place: index + 1, total: tabs.length }),
            }),
            tabBarIcon: ({ focused }) => screen.menu && <TabIcon menu={screen.menu} focused={focused} />,
          }}
        >
          {() => <TabContent screen={screen} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

function TabContent({ screen }: { screen: NamedScreen }): ReactNode {
  const { language } = useLocale();
  const isResting = useIsResting(screen.name);
  return (
    <RestingTabContext value={isResting}>
      <Stack.Navigator>{stackScreen(screen, { title: screen.title[language] })}</Stack.Navigator>
    </RestingTabContext>
  );
}

function TabIcon({ menu: { icon, Badge }, focused }: { menu: MenuEntry; focused: boolean }): ReactNode {
  const colours = useColours();
  return (
    <View style={[styles.pill, focused && { backgroundColor: colours.accentSoft }]}>
      <Icon icon={icon} size={22} colour={focused ? "accent" : "muted"} />
      {/* The tab bar draws each icon twice, chosen and not, and only one count is to be read out. */}
      <View aria-hidden={focused} style={styles.badge}>
        {Badge && <Badge />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: "none" },
  label: { marginTop: 2, fontSize: 11, lineHeight: 15, fontWeight: "600" },
  pill: { width: 56, height: 28, borderRadius: 14, alignItems: "center", justifyContent: "center" },
  // A long count grows to the left, so that the last tab's stays on the screen.
  badge: { position: "absolute", top: -3, right: -2, minWidth: 24, alignItems: "flex-start" },
});

/** Whether a tab may stop loading. One that was left with writes queued first loads their results, to show offline. */
function useIsResting(tab: string): boolean {
  const isQueueEmpty = useIsQueueEmpty();
  // Not `useIsFocused`: the list beneath a form goes on loading, so that Back finds it up to date.
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.name === tabRoute(tab));
  const [isResting, setIsResting] = useState(false);

  if (isResting && isChosen) setIsResting(false);
  if (!isResting && !isChosen && isQueueEmpty) setIsResting(true);
  return isResting;
}
