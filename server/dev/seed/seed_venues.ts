import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { subDays } from 'date-fns';
import { computeDestinationPoint } from 'geolib';
import type { AppContext } from '../../src/context/app_context.ts';
import type { Actor } from '../../src/context/caller.ts';
import { getOnlyRow } from '../../src/db/query_helpers.ts';
import { buildOptions } from '../../src/modules/menus/menu_options.ts';
import { menuItems, type MenuItemRow } from '../../src/modules/menus/menu_tables.ts';
import { formatOpenWeekMinutes } from '../../src/modules/venues/venue_service.ts';
import { venues, type VenueRow } from '../../src/modules/venues/venue_tables.ts';
import { readMenuSeed, type MenuItemSeed } from './menu_seeds.ts';
import { composeDishPicture, composeProductPicture, composeTablePicture, pickCyclically } from './picture_composer.ts';
import { CITY_CENTER, type SeededAccounts } from './seed_accounts.ts';
import { seedPhoto } from './seed_photos.ts';
import { seedWorkers } from './seed_workers.ts';
import { STAFFED_VENUE_NAMES, VENUE_SEEDS, type VenueSeed } from './venue_seeds.ts';

export interface SeededVenue extends VenueRow {
  staff: Actor;
  items: MenuItemRow[];
}

/** Clockwise from the north-east. */
const AREA_NAMES = ['Riverside', 'Old Town', 'University Hill', 'Foundry District'] as const;
const STREET_NAMES = ['Market Street', 'Ferry Lane', 'Orchard Avenue', 'Mill Road', 'Harbor Walk'] as const;
/** Spreads venues evenly around the centre. */
const GOLDEN_ANGLE_DEGREES = 137.5;

const pictureByItemName = new Map<string, Promise<Buffer>>();

/** The file in `SEED_PHOTO_DIRECTORY` that is named after the item, such as `pad_thai.webp`. */
export function readItemPhoto(itemName: string): Promise<Buffer> | undefined {
  const directory = process.env.SEED_PHOTO_DIRECTORY;
  if (!directory) return undefined;
  const pathStem = path.resolve(directory, itemName.toLowerCase().replaceAll(' ', '_'));
  const photoPath = ['.webp', '.jpg', '.jpeg', '.png'].map((extension) => pathStem + extension).find(existsSync);
  return photoPath ? readFile(photoPath) : undefined;
}

async function createCoverPicture(seed: VenueSeed, menu: MenuItemSeed[], index: number): Promise<Buffer> {
  const signatureIcons = menu.find(({ name }) => name === seed.signatureItem)?.iconNames ?? [];
  const iconNames = new Set([...signatureIcons, ...menu.flatMap((item) => item.iconNames.slice(0, 1))]);
  return readItemPhoto(seed.signatureItem) ?? composeTablePicture([...iconNames], index);
}

function buildVenueRow(seed: VenueSeed, index: number, now: Date, timeZone: string): typeof venues.$inferInsert {
  const bearing = (index * GOLDEN_ANGLE_DEGREES) % 360;
  const { latitude, longitude } = computeDestinationPoint(CITY_CENTER, 500 + index * 170, bearing);
  const [open, close] = seed.hours ?? ['00:00', '00:00'];
  const openingHours = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));
  const isNewlyOpened = index % 9 === 3;
  const ratingCount = isNewlyOpened ? 12 : 60 + ((index * 83) % 400);
  return {
    name: seed.name,
    type: seed.isGrocery ? 'grocery' : 'restaurant',
    description: seed.description,
    cuisines: [seed.cuisine],
    addressLine: `${12 + index * 9} ${pickCyclically(STREET_NAMES, index)}`,
    areaName: pickCyclically(AREA_NAMES, Math.floor(bearing / 90)),
    lat: latitude,
    lng: longitude,
    timeZone,
    openingHours,
    openWeekMinutes: formatOpenWeekMinutes(openingHours),
    deliveryRadiusKm: 4,
    deliveryFee: pickCyclically([199, 0, 249, 99, 299], index),
    minOrder: pickCyclically([1000, 0, 800], index),
    acceptsBookings: !seed.isGrocery && index % 4 !== 1,
    tableDiscountPct: pickCyclically([10, 20, 15], index),
    ratingCount,
    ratingSum: Math.round(ratingCount * pickCyclically([4.8, 4.5, 4.9, 4.6, 4.7, 4.3, 4.4], index)),
    createdAt: subDays(now, isNewlyOpened ? 6 : 200 + index),
  };
}

async function seedMenuItem(
  context: AppContext,
  venue: VenueRow,
  staff: Actor,
  item: MenuItemSeed,
  sortIndex: number,
): Promise<MenuItemRow> {
  const composePicture = venue.type === 'grocery' ? composeProductPicture : composeDishPicture;
  const picture =
    pictureByItemName.get(item.name) ?? readItemPhoto(item.name) ?? composePicture(item.iconNames, sortIndex);
  pictureByItemName.set(item.name, picture);
  const photoMediaId = await seedPhoto(context, await picture, staff.id, 'menu');
  const options = buildOptions(item.options, item.optionGroups, []);
  return getOnlyRow(
    await context.database
      .insert(menuItems)
      .values({ ...item, venueId: venue.id, options, photoMediaId, sortIndex })
      .returning(),
  );
}

async function seedVenue(context: AppContext, seed: VenueSeed, index: number, staff: Actor): Promise<SeededVenue> {
  const menu = await readMenuSeed(seed.isGrocery ? 'grocery' : seed.cuisine.toLowerCase());
  const coverMediaId = await seedPhoto(context, await createCoverPicture(seed, menu, index), staff.id, 'venue');
  const row = {
    ...buildVenueRow(seed, index, context.clock.getNow(), context.config.timeZone),
    coverMediaId,
    staffIds: [staff.id],
  };
  const venue = getOnlyRow(await context.database.insert(venues).values(row).returning());
  const items = await Promise.all(menu.map((item, sortIndex) => seedMenuItem(context, venue, staff, item, sortIndex)));
  return { ...venue, staff, items };
}

export async function seedVenues(context: AppContext, accounts: SeededAccounts): Promise<SeededVenue[]> {
  const simulatedStaff = await seedWorkers(context);
  return Promise.all(
    VENUE_SEEDS.map((seed, index) =>
      seedVenue(context, seed, index, STAFFED_VENUE_NAMES.includes(seed.name) ? accounts.staff : simulatedStaff),
    ),
  );
}
