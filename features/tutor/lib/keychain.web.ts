let held: string | null = null;

/** A browser has no secure store, so the secret lasts only until the page is closed or reloaded. */
export const keychain = {
  read: async (): Promise<string | null> => held,
  async write(secret: string): Promise<void> {
    held = secret;
  },
  async clear(): Promise<void> {
    held = null;
  },
};
