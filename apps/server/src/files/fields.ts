import { asMemberOrLeaver } from "../graphql/as-member.ts";
import { builder } from "../graphql/builder.ts";
import { createUpload } from "./uploads.ts";

const UploadType = builder.simpleObject("Upload", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    link: t.string({ description: "A path that takes the file by PUT for 15 minutes." }),
  }),
});

builder.mutationField("createUpload", (t) =>
  t.field({
    type: UploadType,
    resolve: (_, _args, request) => asMemberOrLeaver(request, createUpload),
  }),
);
