export const INVITE_PERSON = "mutation ($input: InvitationInput!) { invitePerson(input: $input) }";

export function invite(hr, person = {}) {
  return hr.send(INVITE_PERSON, {
    input: { name: "Nina New", email: "nina@example.com", role: "employee", language: "en", ...person },
  });
}
