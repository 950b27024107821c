import { By, until, type WebDriver, type WebElement } from "selenium-webdriver";

const TIMEOUT_MS = 30_000;

/** A driver cancels a file picker as it opens. This hides that from the app, and marks the input that was opened. */
const HOLD_PICKER_OPEN = `
  document.addEventListener("cancel", (event) => {
    event.stopPropagation();
    event.target.dataset.opened = "";
  }, { capture: true, once: true });`;

/** Screens beneath the current one stay in the page, hidden. */
const FIND_VISIBLE = "return [...document.querySelectorAll(arguments[0])].find((element) => element.checkVisibility())";

function find(browser: WebDriver, selector: string): Promise<WebElement> {
  const look = (): Promise<WebElement> => browser.executeScript(FIND_VISIBLE, selector);
  return browser.wait(look, TIMEOUT_MS, `Nothing in sight matches ${selector}.`);
}

export async function press(browser: WebDriver, name: string): Promise<void> {
  await (await find(browser, `[role="button"][aria-label="${name}"]`)).click();
}

export async function fill(browser: WebDriver, label: string, text: string): Promise<void> {
  await (await find(browser, `input[aria-label="${label}"]`)).sendKeys(text);
}

export function visibleText(browser: WebDriver): Promise<string> {
  return browser.executeScript("return document.body.innerText");
}

/** Fails unless the button makes the browser open its file picker, for an input that is in the document. */
export async function chooseFile(browser: WebDriver, button: string, path: string): Promise<void> {
  await browser.executeScript(HOLD_PICKER_OPEN);
  await press(browser, button);
  const opened = until.elementLocated(By.css("input[data-opened]"));
  await browser.wait(opened, TIMEOUT_MS, `"${button}" did not open the file picker.`).sendKeys(path);
}
