import { and, arrayContains, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { matchWithinRadius, toEarthPoint } from '../../db/geography.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import type { Position } from '../../http/common_schemas.ts';
import { users } from '../users/user_tables.ts';
import type { CourierStatusInput } from './courier_schemas.ts';
import { onDutyCouriers } from './courier_tables.ts';

export const JOB_RADIUS_METERS = 10_000;

const preparePositionQuery = definePreparedQuery((database) =>
  database
    .select({ lat: onDutyCouriers.lat, lng: onDutyCouriers.lng })
    .from(onDutyCouriers)
    .where(eq(onDutyCouriers.userId, sql.placeholder('courierId')))
    .prepare('courier_position'),
);

/** The last position of a courier, or undefined when they are off duty. */
export async function findOnDutyPosition({ database }: AppContext, courierId: string): Promise<Position | undefined> {
  const [position] = await preparePositionQuery(database).execute({ courierId });
  return position;
}

export async function setCourierStatus(
  { database }: AppContext,
  courierId: string,
  status: CourierStatusInput,
): Promise<void> {
  if (!status.isOnDuty) {
    await database.delete(onDutyCouriers).where(eq(onDutyCouriers.userId, courierId));
    return;
  }
  const position = { lat: status.lat, lng: status.lng };
  await database
    .insert(onDutyCouriers)
    .values({ userId: courierId, ...position })
    .onConflictDoUpdate({ target: onDutyCouriers.userId, set: position });
}

export async function listCourierIdsNear({ database }: AppContext, { lat, lng }: Position): Promise<string[]> {
  const couriers = await database
    .select({ userId: onDutyCouriers.userId })
    .from(onDutyCouriers)
    .innerJoin(users, eq(users.id, onDutyCouriers.userId))
    .where(
      and(
        matchWithinRadius(onDutyCouriers.earthPoint, toEarthPoint(lat, lng), JOB_RADIUS_METERS),
        arrayContains(users.roles, ['courier']),
      ),
    );
  return couriers.map(({ userId }) => userId);
}
