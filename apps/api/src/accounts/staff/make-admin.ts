import { IsNull, type DataSource } from 'typeorm';
import { OneTimeCodeEntity } from '../auth/one-time-code.entity.js';
import { hashPassword } from '../auth/passwords.js';
import { SignInEntity } from '../sign-in.entity.js';
import { UserEntity } from '../user.entity.js';

/** For an address that is on the staff already, it is the way back into a club that is locked out. */
export async function makeAdmin(
  database: DataSource,
  email: string,
  password: string,
): Promise<'created' | 'reset'> {
  const passwordHash = await hashPassword(password);
  const admin = { role: 'admin', active: true, invited: false, passwordHash } as const;
  return database.transaction(async (tx) => {
    const known = await tx.findOneBy(UserEntity, { email, membershipId: IsNull() });
    if (!known) {
      // The name stands in until she gives her own, which her first sign-in asks for.
      await tx.insert(UserEntity, { ...admin, email, firstName: 'Admin', profileComplete: false });
      return 'created';
    }
    await tx.update(UserEntity, known.id, admin);
    await tx.delete(SignInEntity, { userId: known.id });
    await tx.delete(OneTimeCodeEntity, { userId: known.id });
    return 'reset';
  });
}
