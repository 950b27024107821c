export type ProjectsRefusal = "PROJECT_CODE_TAKEN";
