/** A browser does not sync, so the id in the database serves. */
export const installId = (): string | undefined => undefined;
