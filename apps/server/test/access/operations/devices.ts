import { ANY_MEMBER, only } from "../answers.ts";

const DEVICES = "{ devices { items { id } } }";

export const operations = {
  devices: { answers: ANY_MEMBER, document: DEVICES },
  signOutDevice: {
    answers: only("owner"),
    document: "mutation ($id: Id!) { signOutDevice(id: $id) }",
    arrange: async ({ employee }) => (await employee.send(DEVICES)).items[0],
  },
};
