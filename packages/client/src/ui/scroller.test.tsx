import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, ScrollView, TextInput } from "react-native";
import { Scroller } from "./scroller.tsx";
import { TextField } from "./text-field.tsx";

jest.replaceProperty(Platform, "OS", "ios");

/** Jest lays nothing out, so the edges are given. The form is already scrolled by 100. */
async function openKeyboard({ fieldEnd, frameEnd }) {
  const scrollTo = jest.fn();
  const endingAt = (bottom) => ({ getBoundingClientRect: () => ({ bottom }) });
  Object.assign(ScrollView.prototype, endingAt(frameEnd), { scrollTop: 100, scrollTo });
  Object.assign(TextInput.prototype, endingAt(fieldEnd), { isFocused: () => true });
  await render(
    <Scroller testID="form">
      <TextField kind="note" label="Note" value="" onChange={() => {}} />
    </Scroller>,
  );
  await fireEvent(screen.getByLabelText("Note"), "focus");
  await fireEvent(screen.getByTestId("form"), "layout");
  return scrollTo;
}

test("a field that the keyboard would cover is scrolled into sight, with room for its hint", async () => {
  const scrollTo = await openKeyboard({ fieldEnd: 600, frameEnd: 400 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 332 });
});

test("a field above the keyboard stays where it is", async () => {
  const scrollTo = await openKeyboard({ fieldEnd: 300, frameEnd: 400 });

  expect(scrollTo).not.toHaveBeenCalled();
});
