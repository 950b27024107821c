import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

export async function startMailServer() {
  const received = [];
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onConnect(_session, answer) {
      mail.mostConnections = Math.max(mail.mostConnections, server.connections.size);
      answer(mail.down ? Object.assign(new Error("Down."), { responseCode: 421 }) : null);
    },
    onData(stream, { envelope }, answer) {
      text(stream).then((content) => {
        received.push({ to: envelope.rcptTo[0].address, subject: content.match(/^Subject: (.*)/m)[1], at: Date.now() });
        answer();
      }, answer);
    },
  });
  // A server that a drill kills may be in mid-message.
  server.on("error", () => {});
  await once(server.listen(0, "127.0.0.1"), "listening");

  const mail = {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    down: false,
    mostConnections: 0,
    mostInAMinute: () =>
      Math.max(
        0,
        ...received.map((first) => received.filter(({ at }) => at >= first.at && at < first.at + 60_000).length),
      ),
    subjectsTo: ({ email }) => received.filter(({ to }) => to === email).map(({ subject }) => subject),
    lastCodeTo: (person) =>
      mail
        .subjectsTo(person)
        .findLast((subject) => subject.endsWith("sign-in code"))
        .slice(0, 6),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return mail;
}
