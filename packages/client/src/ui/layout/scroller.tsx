import { createContext, useContext, useEffect, useRef, type ComponentRef, type ReactNode, type RefObject } from "react";
import { Platform, ScrollView, type ScrollViewProps, type TextInput, type View } from "react-native";
import { space } from "../theme.ts";
import { SCROLLING } from "./scrolling.ts";

type Input = ComponentRef<typeof TextInput>;
type Frame = ComponentRef<typeof ScrollView>;
type Box = ComponentRef<typeof View>;

/** Under the field, for its hint or refusal. */
const ROOM_BELOW = space.xxl;

const FocusContext = createContext<(input: Input | null) => void>(() => {});
const FrameContext = createContext<RefObject<Frame | null>>({ current: null });

/** A scroll view that keeps the field being typed in above the keyboard. Android and browsers do so themselves. */
export function Scroller({ children, ...props }: ScrollViewProps): ReactNode {
  const frame = useRef<Frame>(null);
  const field = useRef<Input>(null);

  function showField(): void {
    if (!frame.current || !field.current?.isFocused()) return;
    const fieldEnd = field.current.getBoundingClientRect().bottom + ROOM_BELOW;
    const hidden = fieldEnd - frame.current.getBoundingClientRect().bottom;
    if (hidden > 0) frame.current.scrollTo({ y: frame.current.scrollTop + hidden });
  }

  return (
    <ScrollView {...SCROLLING} {...props} ref={frame} onLayout={Platform.OS === "ios" ? showField : undefined}>
      <FrameContext value={frame}>
        <FocusContext value={(input) => (field.current = input)}>{children}</FocusContext>
      </FrameContext>
    </ScrollView>
  );
}

/** The props by which a text input tells the nearest `Scroller` that it has the keyboard. */
export function useKeptVisible(): { ref: RefObject<Input | null>; onFocus: () => void } {
  const ref = useRef<Input>(null);
  const follow = useContext(FocusContext);
  return { ref, onFocus: () => follow(ref.current) };
}

/** The ref of a field that the nearest `Scroller` brings into view once it is refused. */
export function useShownWhenRefused(error: string | undefined): RefObject<Box | null> {
  const field = useRef<Box>(null);
  const frame = useContext(FrameContext);
  useEffect(() => {
    if (!error || !frame.current || !field.current) return;
    const visible = frame.current.getBoundingClientRect();
    const { top, bottom } = field.current.getBoundingClientRect();
    if (top >= visible.top && bottom <= visible.bottom) return;
    const distance = top < visible.top ? top - visible.top - space.l : bottom - visible.bottom + space.l;
    frame.current.scrollTo({ y: frame.current.scrollTop + distance });
  }, [error, frame]);
  return field;
}
