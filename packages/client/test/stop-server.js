export default function stopServer() {
  return globalThis.stopServer();
}
