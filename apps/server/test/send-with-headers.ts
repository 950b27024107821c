/** Gives the data, or else the refusal's code. */
export async function sendWithHeaders(server, user, headers, query, variables = {}) {
  const response = await fetch(`${server.url}/graphql`, {
    method: "POST",
    headers: { "content-type": "application/json", authorization: `Bearer ${user.token}`, ...headers },
    body: JSON.stringify({ query, variables }),
  });
  const { data, errors } = await response.json();
  return data ?? errors[0].extensions.code;
}
