import { asMember, asWritingTask } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { loadLogo } from "./queries.ts";
import { removeLogo } from "./remove-logo.ts";
import { setLogo } from "./set-logo.ts";

const LogoType = builder.simpleObject("Logo", {
  fields: (t) => ({ dataUri: t.string(), width: t.int(), height: t.int() }),
});

builder.queryField("logo", (t) =>
  t.field({
    type: LogoType,
    nullable: true,
    resolve: (_, _args, request) => asMember(request, ({ db }) => loadLogo(db)),
  }),
);

builder.mutationFields((t) => ({
  setLogo: t.field({
    type: "Id",
    description: "Takes a PNG, JPEG or WebP picture.",
    args: { uploadId: t.arg({ type: "Id" }) },
    resolve: (_, { uploadId }, request) => asWritingTask(request, (task) => setLogo(task, uploadId)),
  }),
  removeLogo: t.boolean({
    description: "False if there was none.",
    resolve: (_, _args, request) => asMember(request, removeLogo),
  }),
}));
