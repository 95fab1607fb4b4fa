import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { definePreparedQuery, getOnlyRow } from '../../db/query_helpers.ts';
import { ApiError, createNotFoundError } from '../../http/api_error.ts';
import type { Address, AddressInput } from './address_schemas.ts';
import { addresses } from './address_tables.ts';

const MAX_ADDRESS_COUNT = 50;

const prepareAddressListQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(addresses)
    .where(eq(addresses.userId, sql.placeholder('userId')))
    .orderBy(addresses.id)
    .prepare('addresses_by_user'),
);

function matchOwnAddress(userId: string, addressId: string): SQL | undefined {
  return and(eq(addresses.id, addressId), eq(addresses.userId, userId));
}

export function listAddresses({ database }: AppContext, userId: string): Promise<Address[]> {
  return prepareAddressListQuery(database).execute({ userId });
}

export async function getAddress(context: AppContext, userId: string, addressId: string): Promise<Address> {
  const address = (await listAddresses(context, userId)).find(({ id }) => id === addressId);
  if (!address) throw createNotFoundError('Address', addressId);
  return address;
}

export async function createAddress({ database }: AppContext, userId: string, input: AddressInput): Promise<Address> {
  if ((await database.$count(addresses, eq(addresses.userId, userId))) >= MAX_ADDRESS_COUNT) {
    throw new ApiError('address_limit_reached', `An account holds at most ${MAX_ADDRESS_COUNT} addresses`);
  }
  return getOnlyRow(
    await database
      .insert(addresses)
      .values({ ...input, userId })
      .returning(),
  );
}

export async function replaceAddress(
  { database }: AppContext,
  userId: string,
  addressId: string,
  input: AddressInput,
): Promise<Address> {
  const [address] = await database
    .update(addresses)
    .set({ note: null, isApproximate: false, ...input })
    .where(matchOwnAddress(userId, addressId))
    .returning();
  if (!address) throw createNotFoundError('Address', addressId);
  return address;
}

export async function deleteAddress({ database }: AppContext, userId: string, addressId: string): Promise<void> {
  const { rowCount } = await database.delete(addresses).where(matchOwnAddress(userId, addressId));
  if (rowCount === 0) throw createNotFoundError('Address', addressId);
}
