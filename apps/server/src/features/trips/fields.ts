import "../../graphql/builder.ts";
