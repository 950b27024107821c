import type { KeyPress } from "@hr/client/device/device.ts";

function nameOf({ key, ctrlKey, metaKey, altKey, shiftKey, repeat, target }: KeyboardEvent): string | null {
  // A key that is held down may move through a list, but must not decide one request after another.
  if (altKey || shiftKey || (repeat && !key.startsWith("Arrow"))) return null;
  if (ctrlKey || metaKey) return `Ctrl+${key}`;
  if (target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement) return null;
  // A Mac's Delete key sends Backspace.
  return key === "Backspace" ? "Delete" : key;
}

export function watchKeyPresses(onKey: (key: KeyPress) => boolean): () => void {
  function report(event: KeyboardEvent): void {
    const name = nameOf(event);
    const dialog = [...document.querySelectorAll("[aria-modal]")].at(-1)?.getAttribute("aria-label") ?? null;
    if (name && onKey({ name, dialog })) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  const watching = new AbortController();
  // Fields and buttons keep their keys from rising to the window, so they are caught on the way down.
  window.addEventListener("keydown", report, { capture: true, signal: watching.signal });
  return () => watching.abort();
}
