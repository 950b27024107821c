import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { Children, useContext, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, themedStyles, useIsWide, WIDTHS } from "../theme.ts";
import { Scroller } from "./scroller.tsx";
import { usePullToRefresh } from "./use-pull-to-refresh.tsx";

interface Props {
  width?: keyof typeof WIDTHS;
  /** False when the child is a `List`, which scrolls by itself. */
  scroll?: boolean;
  /** Usually `Actions`. At the bottom of a phone, in reach of a thumb. In a wide window it follows short content. */
  footer?: ReactNode;
  /** Keeps the footer at the bottom of a wide window too, where content that grows would move it from under a click. */
  pinFooter?: boolean;
  children: ReactNode;
}

/** The room that a screen leaves for the home bar. None above the tabs, which leave it themselves. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined && !wide;
  return aboveTabBar ? 0 : bottom;
}

export function Screen({ width = "form", scroll = true, footer, pinFooter, children }: Props): ReactNode {
  const styles = useStyles();
  const refreshControl = usePullToRefresh();
  const wide = useIsWide();
  const bottom = useBottomInset();
  const column = [styles.column, { maxWidth: WIDTHS[width] }];
  const body = wide && footer && !pinFooter ? styles.fit : styles.fill;

  return (
    <View style={[styles.fill, !footer && { paddingBottom: bottom }]}>
      {scroll ? (
        <Scroller style={body} refreshControl={refreshControl} contentContainerStyle={[column, styles.content]}>
          {children}
        </Scroller>
      ) : (
        <View style={[column, body]}>{children}</View>
      )}
      {footer ? (
        <View style={[!wide && styles.bar, { paddingBottom: bottom }]}>
          <View style={column}>
            <View style={[styles.footer, wide && styles.ruled]}>{footer}</View>
          </View>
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
  fit: { flexGrow: 0, flexShrink: 1 },
  column: { width: "100%", alignSelf: "center" },
  content: { padding: space.l, paddingBottom: space.xxl, gap: space.l },
  bar: { backgroundColor: colours.surface, borderTopWidth: 1, borderColor: colours.line },
  footer: { marginHorizontal: space.l, paddingVertical: space.m, gap: space.s },
  ruled: { borderTopWidth: 1, borderColor: colours.line },
  actions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end", gap: space.s },
  narrowAction: { flexGrow: 1, maxWidth: "100%" },
  wideAction: { minWidth: 140 },
}));
