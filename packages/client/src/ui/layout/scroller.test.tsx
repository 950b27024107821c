import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, ScrollView, TextInput, View } from "react-native";
import { TextField } from "../fields/text-field.tsx";
import { Scroller } from "./scroller.tsx";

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

test("a field that the keyboard would cover is scrolled into view, with room for its hint", async () => {
  const scrollTo = await openKeyboard({ fieldEnd: 600, frameEnd: 400 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 332 });
});

test("a field above the keyboard stays where it is", async () => {
  const scrollTo = await openKeyboard({ fieldEnd: 300, frameEnd: 400 });

  expect(scrollTo).not.toHaveBeenCalled();
});

/** The form shows what lies between 50 and 400, and is already scrolled by 500. */
async function refuseFieldAt(edges) {
  const scrollTo = jest.fn();
  const frame = { getBoundingClientRect: () => ({ top: 50, bottom: 400 }), scrollTop: 500, scrollTo };
  Object.assign(ScrollView.prototype, frame);
  Object.assign(View.prototype, { getBoundingClientRect: () => edges });
  const form = (error?) => (
    <Scroller>
      <TextField label="Name" value="" error={error} onChange={() => {}} />
    </Scroller>
  );
  await render(form());
  await screen.rerender(form("Fill this in."));
  return scrollTo;
}

test.each([
  ["above", { top: -200, bottom: -110 }, 234],
  ["below", { top: 600, bottom: 690 }, 806],
])("a refused field %s the part in view is scrolled to", async (_, edges, y) => {
  expect(await refuseFieldAt(edges)).toHaveBeenCalledWith({ y });
});

test("a refused field that is in view stays where it is", async () => {
  expect(await refuseFieldAt({ top: 100, bottom: 190 })).not.toHaveBeenCalled();
});
