import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in how they spell an accented letter. */
const spelledOneWay = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(spelledOneWay(password));
}

/** Takes as long without a hash as with one, so that its time does not tell who has an account. */
export async function isPassword(
  passwordHash: string | null | undefined,
  given: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, spelledOneWay(given));
  await hashPassword(given);
  return false;
}
