/**
 * The first half of a double click may open or close a dialog. The second would then press whatever has come to lie
 * under the pointer, so it is dropped.
 */
export function guardDoubleClicks(): void {
  let firstDialog: Element | null = null;

  function check(event: MouseEvent): void {
    const dialog = event.target instanceof Element ? event.target.closest("[aria-modal]") : null;
    if (event.detail <= 1) firstDialog = dialog;
    else if (dialog !== firstDialog) event.stopPropagation();
  }
  window.addEventListener("click", check, { capture: true });
}
