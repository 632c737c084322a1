/** Everything that accounts and sync need. */
export type Backend = Record<string, never>;
