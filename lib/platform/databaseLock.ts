/** A phone runs one copy of the app, so there is nothing to wait for. */
export async function claimDatabases(): Promise<void> {}
