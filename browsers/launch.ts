import { spawn } from "node:child_process";
import { once } from "node:events";
import { Builder, type WebDriver } from "selenium-webdriver";
import firefox from "selenium-webdriver/firefox.js";
import remote from "selenium-webdriver/remote";
import { onTestFinished } from "vitest";
import which from "which";

/** The app follows the browser's language, and the journey reads English labels. */
const IN_ENGLISH = { ...process.env, LC_ALL: "C" };

/** The tests reach the server by its IP address, so only Firefox's own services would look up a name. */
const NO_BACKGROUND_NETWORKING = {
  "network.dns.disabled": true,
  "network.captive-portal-service.enabled": false,
  "network.connectivity-service.enabled": false,
  "dom.push.connection.enabled": false,
};

/** Selenium downloads a driver or a browser unless it is given their paths. */
function findProgram(names: string[], setting: string): string {
  const chosen = process.env[setting];
  const candidates = chosen ? [chosen] : names;
  const found = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error(`${candidates[0]} was not found: install it, or set ${setting}.`);
  return found;
}

/** WebKitGTK has no headless mode. Gives the name of a new X display. */
async function startDisplay(): Promise<string> {
  const xvfb = spawn(findProgram(["Xvfb"], "XVFB_PATH"), ["-displayfd", "1", "-nolisten", "tcp"], {
    stdio: ["ignore", "pipe", "ignore"],
  });
  onTestFinished(() => void xvfb.kill());
  const failure = once(xvfb, "exit").then(() => Promise.reject(new Error("Xvfb did not start.")));
  const [number] = await Promise.race([once(xvfb.stdout, "data"), failure]);
  return `:${String(number).trim()}`;
}

/** The browser is closed when the test ends. */
export async function launchWebKit(): Promise<WebDriver> {
  const service = new remote.DriverService.Builder(findProgram(["WebKitWebDriver"], "WEBKIT_DRIVER_PATH"))
    .setLoopback(true)
    .setEnvironment({ ...IN_ENGLISH, DISPLAY: await startDisplay(), GDK_BACKEND: "x11" })
    .build();
  onTestFinished(() => service.kill());

  const browser = await new Builder()
    .disableEnvironmentOverrides()
    .usingServer(await service.start())
    .forBrowser("MiniBrowser")
    .build();
  onTestFinished(() => browser.quit());
  return browser;
}

/** The browser is closed when the test ends. */
export async function launchFirefox(): Promise<WebDriver> {
  const options = new firefox.Options();
  options.setBinary(findProgram(["firefox", "firefox-esr"], "FIREFOX_PATH"));
  options.addArguments("--headless");
  options.setProxy({ proxyType: "direct" });
  for (const [name, value] of Object.entries(NO_BACKGROUND_NETWORKING)) options.setPreference(name, value);
  // From the first BiDi command on, Firefox then cancels a file picker as it opens. WebKit always does.
  options.setPreference("remote.bidi.dismiss_file_pickers.enabled", true);
  options.enableBidi();

  const service = new firefox.ServiceBuilder(findProgram(["geckodriver"], "GECKODRIVER_PATH"))
    .setEnvironment(IN_ENGLISH)
    .build();
  const browser = firefox.Driver.createSession(options, service);
  await browser.getSession();
  onTestFinished(() => browser.quit());
  await (await browser.getBidi()).subscribe("input.fileDialogOpened");
  return browser;
}
