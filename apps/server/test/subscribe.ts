import { createClient } from "graphql-ws";

/** Opens a subscription over a real socket. `next` gives the next event, null at its end, or throws its refusal. */
export function subscribe(server, user, query: string) {
  const client = createClient({
    url: `${server.url.replace("http", "ws")}/graphql`,
    connectionParams: user.token ? { authorization: `Bearer ${user.token}` } : {},
    retryAttempts: 0,
  });
  const events = client.iterate({ query });
  return {
    async next() {
      const { value } = await events.next().catch((errors) => ({ value: { errors } }));
      if (value?.errors) throw Object.assign(new Error(value.errors[0].message), value.errors[0].extensions);
      return value?.data ?? null;
    },
    stop: () => events.return(),
  };
}
