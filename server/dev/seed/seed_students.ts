import type { AppContext } from '../../src/context/app_context.ts';
import { submitClaim } from '../../src/modules/students/claim_service.ts';
import { generateCardPhoto } from '../fixtures/card_generator.ts';
import type { SeededAccounts } from './seed_accounts.ts';
import { seedUpload } from './seed_photos.ts';

export async function seedStudentClaim(context: AppContext, { amara }: SeededAccounts): Promise<void> {
  const year = context.clock.getNow().getFullYear() + 1;
  const card = {
    givenName: 'Amara',
    surname: 'Diallo',
    school: 'Riverside University',
    printedExpiry: `30/06/${year}`,
  };
  const mediaId = await seedUpload(context, await generateCardPhoto({ ...card, rotationDegrees: -2 }), amara.id);
  await submitClaim(context, amara.id, {
    mediaId,
    name: `${card.givenName} ${card.surname}`,
    school: card.school,
    expiry: `${year}-06-30`,
  });
}
