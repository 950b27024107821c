import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useRef, useState, type ComponentRef, type ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { Count } from "../badge.tsx";
import { Icon } from "../icon.tsx";
import { useToolbarStyle } from "../layout/toolbar.tsx";
import { Text } from "../text.tsx";
import { radius, space, TARGET, themedStyles } from "../theme.ts";

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  /** Options that do not fit go on further lines. Without it they scroll sideways. */
  wrap?: boolean;
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice among a few. */
export function Segments<Value>({ label, options, wrap, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  const inToolbar = useToolbarStyle();
  const segments = options.map((option) => (
    <Pressable
      key={option.label}
      role="radio"
      aria-checked={option.value === value}
      onPress={() => onChange(option.value)}
      style={({ pressed }) => [styles.segment, inToolbar, (pressed || option.value === value) && styles.chosen]}
    >
      <Text variant="label" colour={option.value === value ? "accent" : "muted"} lines={1}>
        {option.label}
      </Text>
      <Count count={option.count ?? 0} />
    </Pressable>
  ));

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, wrap && styles.lines, inToolbar && styles.fitted]}>
      {wrap ? segments : <Sideways>{segments}</Sideways>}
    </View>
  );
}

/** The last option in view may end just at the edge, so an arrow says that there are more. */
function Sideways({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [width, setWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);

  return (
    <>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={(measured) => setContentWidth(measured)}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.line}
      >
        {children}
      </ScrollView>
      {offset + width < contentWidth - space.m && (
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          hitSlop={space.s}
          onPress={() => scroller.current?.scrollTo({ x: offset + width / 2 })}
          style={styles.arrow}
        >
          <Icon icon={ChevronRight} colour="accent" size={18} />
        </Pressable>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { backgroundColor: colours.mutedSoft, borderRadius: radius.control, overflow: "hidden" },
  fitted: { maxWidth: "100%" },
  line: { flexGrow: 1 },
  lines: { flexDirection: "row", flexWrap: "wrap" },
  segment: {
    flexGrow: 1,
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: "transparent",
  },
  chosen: { backgroundColor: colours.surface, borderColor: colours.accent },
  arrow: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderLeftWidth: 1,
    borderColor: colours.ground,
    backgroundColor: colours.mutedSoft,
  },
}));
