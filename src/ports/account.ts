import type { Unsubscribe } from './subscription';

export interface User {
  id: string;
  email: string;
}

export interface AccountServer {
  /** Called once the stored sign-in has been read, and after each change. */
  onUser(listener: (user: User | null) => void): Unsubscribe;
  /** These two leave the user signed out when they fail, even if the server answers later. */
  create(email: string, password: string): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  /** Does not tell whether the address has an account. */
  resetPassword(email: string): Promise<void>;
  signOut(): Promise<void>;
  /** Must come shortly before the first `deleteSome`. */
  confirmPassword(password: string): Promise<void>;
  /** Removes a share of the account's documents, and with the last of them the account. */
  deleteSome(userId: string): Promise<{ removed: number; done: boolean }>;
  /** Whether some phone has begun to delete this account. */
  isClosed(userId: string): Promise<boolean>;
}
