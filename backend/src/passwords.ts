// Passwords of visitors and editors alike, as Argon2id, which is the library's default.
import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in how they spell an accented letter. */
const normalised = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> => hash(normalised(password));

/** With no stored hash it takes as long as a wrong password, so the delay does not tell who has an account. */
export const passwordMatches = (storedHash: string | undefined, password: string): Promise<boolean> =>
  storedHash ? verify(storedHash, normalised(password)) : hashPassword(password).then(() => false);
