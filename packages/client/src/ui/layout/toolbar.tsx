import { createContext, useContext, type ReactNode } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import { useDevice } from "../../device/device-context.ts";
import { TARGET } from "../theme.ts";
import { Inline } from "./stack.tsx";

type ControlStyle = Pick<ViewStyle, "minHeight" | "paddingVertical">;

const ControlContext = createContext<ControlStyle | null>(null);

/** What a control adds to its style in a toolbar. Null anywhere else. */
export function useToolbarStyle(): ControlStyle | null {
  return useContext(ControlContext);
}

/** For a sheet that a toolbar's control opens. */
export function OutsideToolbar({ children }: { children: ReactNode }): ReactNode {
  return <ControlContext value={null}>{children}</ControlContext>;
}

/** One line of controls in a wide window, all of the same height. */
export function Toolbar({ end, children }: { end?: ReactNode; children: ReactNode }): ReactNode {
  const hasMouse = useDevice().page?.hasMouse;
  return (
    <ControlContext value={hasMouse ? styles.forMouse : styles.forFinger}>
      <Inline align="flex-start">
        <Inline wrap grow>
          {children}
        </Inline>
        {end}
      </Inline>
    </ControlContext>
  );
}

const styles = StyleSheet.create({
  forMouse: { minHeight: 34, paddingVertical: 0 },
  forFinger: { minHeight: TARGET, paddingVertical: 0 },
});
