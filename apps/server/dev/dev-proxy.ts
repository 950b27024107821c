import { createServer, type IncomingMessage, type Server } from "node:http";
import { createProxyServer, proxyUpgrade } from "httpxy";

const SERVER_PATHS = /^\/(graphql|files|feeds|healthz|sso|dev)\b/;

/** Puts the API and the web app's Metro behind one address, as in production, so that the session cookie works alike. */
export function createDevProxy({ apiPort, metroPort }: { apiPort: number; metroPort: number }): Server {
  const proxy = createProxyServer({});
  const targetOf = ({ url = "" }: IncomingMessage): string =>
    `http://localhost:${SERVER_PATHS.test(url) ? apiPort : metroPort}`;

  const server = createServer((request, response) => {
    proxy.web(request, response, { target: targetOf(request) }).catch(() => {
      if (!response.headersSent) response.writeHead(503, { refresh: "2" });
      response.end("Starting…");
    });
  });
  server.on("upgrade", (request, socket, head) => {
    proxyUpgrade(targetOf(request), request, socket, head).catch(() => socket.destroy());
  });
  return server;
}
