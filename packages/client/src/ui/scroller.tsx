import { createContext, useContext, useRef, type ComponentRef, type ReactNode, type RefObject } from "react";
import { Platform, ScrollView, type ScrollViewProps, type TextInput } from "react-native";
import { SCROLLING } from "./scrolling.ts";
import { space } from "./theme.ts";

type Input = ComponentRef<typeof TextInput>;

/** Under the field, for its hint or refusal. */
const ROOM_BELOW = space.xxl;

const FocusContext = createContext<(input: Input | null) => void>(() => {});

/** A scroll view that keeps the field being typed in above the keyboard. Android and browsers do so themselves. */
export function Scroller({ children, ...props }: ScrollViewProps): ReactNode {
  const frame = useRef<ComponentRef<typeof ScrollView>>(null);
  const field = useRef<Input>(null);

  function showField(): void {
    if (!frame.current || !field.current?.isFocused()) return;
    const fieldEnd = field.current.getBoundingClientRect().bottom + ROOM_BELOW;
    const hidden = fieldEnd - frame.current.getBoundingClientRect().bottom;
    if (hidden > 0) frame.current.scrollTo({ y: frame.current.scrollTop + hidden });
  }

  return (
    <ScrollView {...SCROLLING} {...props} ref={frame} onLayout={Platform.OS === "ios" ? showField : undefined}>
      <FocusContext value={(input) => (field.current = input)}>{children}</FocusContext>
    </ScrollView>
  );
}

/** The props by which a text input tells the nearest `Scroller` that it has the keyboard. */
export function useKeptInSight(): { ref: RefObject<Input | null>; onFocus: () => void } {
  const ref = useRef<Input>(null);
  const follow = useContext(FocusContext);
  return { ref, onFocus: () => follow(ref.current) };
}
