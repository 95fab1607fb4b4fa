import { users } from '../../src/modules/users/user_tables.ts';
import type { DevContext } from '../dev_context.ts';
import { seedAccounts } from './seed_accounts.ts';
import { restoreSeedPhotos } from './seed_photos.ts';

export async function seedEmptyDatabase(context: DevContext): Promise<void> {
  await restoreSeedPhotos(context);
  if ((await context.database.$count(users)) > 0) return;
  await seedAccounts(context);
}
