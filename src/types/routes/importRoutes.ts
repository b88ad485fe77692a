export type ImportRoutes = {
  /** `kind` preselects an import kind. It is any text when it comes from a link. */
  Import: { kind?: string } | undefined;
  ImportJob: { id: string };
};
