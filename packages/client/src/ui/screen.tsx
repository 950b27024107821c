import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { Children, useContext, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, themedStyles, useIsWide, WIDTHS } from "./theme.ts";
import { usePullToRefresh } from "./use-pull-to-refresh.tsx";

interface Props {
  width?: keyof typeof WIDTHS;
  /** False when the child is a `List`, which scrolls by itself. */
  scroll?: boolean;
  /** Stays at the bottom, in reach of a thumb. Usually `Actions`. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ width = "form", scroll = true, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const refreshControl = usePullToRefresh();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined && !wide;
  const bottom = aboveTabBar ? 0 : insets.bottom;
  const column = [styles.column, { maxWidth: WIDTHS[width] }];

  return (
    <View style={[styles.fill, !footer && { paddingBottom: bottom }]}>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[column, styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

/** Buttons in a line, the main one last. They share a phone's width, and keep to the right of a wide window. */
export function Actions({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  return (
    <View style={styles.actions}>
      {Children.map(Children.toArray(children), (button) => (
        <View style={wide ? styles.wideAction : styles.narrowAction}>{button}</View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  column: { width: "100%", alignSelf: "center" },
  content: { padding: space.l, paddingBottom: space.xxl, gap: space.l },
  footer: { backgroundColor: colours.surface, borderTopWidth: 1, borderColor: colours.line },
  footerContent: { paddingHorizontal: space.l, paddingVertical: space.m, gap: space.s },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: space.s },
  narrowAction: { flexGrow: 1, maxWidth: "100%" },
  wideAction: { minWidth: 140 },
}));
