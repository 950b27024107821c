/** Whether an address names this machine, so that what is sent to it crosses no network. */
export function isLoopback(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(URL.parse(url)?.hostname ?? "");
}
