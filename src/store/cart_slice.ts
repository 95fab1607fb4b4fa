import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Order, type OrderLine, type OrderMode, type SplitRequest, type UserSummary } from '@/generated/api';
import { signedOut } from './auth_slice';

export const MAX_LINE_QUANTITY = 99;
export const MAX_LINE_COUNT = 100;

export interface CartVenue {
  id: string;
  name: string;
}

export interface CartDetails {
  mode: OrderMode;
  scheduledFor: string | null;
  kitchenNote: string;
  courierNote: string;
  /** The most to take from the wallet beside the payment method. */
  walletAmount: number;
}

export interface CartState extends CartDetails {
  venue: CartVenue | null;
  /** Names and prices are for display. Only the server's quote decides what is charged. */
  lines: OrderLine[];
  /** Empty unless the bill is split. */
  splitFriends: UserSummary[];
  splitType: SplitRequest['type'];
}

export const DEFAULT_CART_DETAILS: CartDetails = {
  mode: 'delivery',
  scheduledFor: null,
  kitchenNote: '',
  courierNote: '',
  walletAmount: 0,
};

const initialState: CartState = {
  ...DEFAULT_CART_DETAILS,
  venue: null,
  lines: [],
  splitFriends: [],
  splitType: 'equal',
};

/** Lines with the same item and options have the same key. */
export function getLineKey({ itemId, optionIds }: Pick<OrderLine, 'itemId' | 'optionIds'>): string {
  return JSON.stringify([itemId, ...[...optionIds].sort()]);
}

function findLine(state: CartState, lineKey: string): OrderLine | undefined {
  return state.lines.find((line) => getLineKey(line) === lineKey);
}

/** A line that nobody is assigned to is shared by everyone. */
function assignLine(line: OrderLine, participantIds: string[]): void {
  line.participantIds = participantIds.length > 0 ? participantIds : undefined;
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    /** A cart holds one venue, so lines of another venue start a new cart. */
    linesAdded(state, { payload }: PayloadAction<{ venue: CartVenue; lines: OrderLine[] }>) {
      const { id, name } = payload.venue;
      if (state.venue?.id !== id) Object.assign(state, initialState, { venue: { id, name }, lines: [] });
      for (const line of payload.lines) {
        const existingLine = findLine(state, getLineKey(line));
        if (existingLine) existingLine.qty = Math.min(existingLine.qty + line.qty, MAX_LINE_QUANTITY);
        else state.lines.push({ ...line, participantIds: undefined });
      }
    },
    lineQuantityChanged(state, { payload: { lineKey, qty } }: PayloadAction<{ lineKey: string; qty: number }>) {
      const lines = state.lines
        .map((line) => (getLineKey(line) === lineKey ? { ...line, qty } : line))
        .filter((line) => line.qty > 0);
      return lines.length > 0 ? { ...state, lines } : initialState;
    },
    cartDetailsChanged: (state, { payload }: PayloadAction<Partial<CartDetails>>) => ({ ...state, ...payload }),
    splitTypeChanged(state, { payload: splitType }: PayloadAction<SplitRequest['type']>) {
      state.splitType = splitType;
    },
    splitFriendsChanged(state, { payload: friends }: PayloadAction<UserSummary[]>) {
      const removedIds = state.splitFriends
        .map(({ id }) => id)
        .filter((id) => !friends.some((friend) => friend.id === id));
      for (const line of state.lines)
        assignLine(line, line.participantIds?.filter((id) => !removedIds.includes(id)) ?? []);
      state.splitFriends = friends;
    },
    lineParticipantToggled(
      state,
      { payload: { lineKey, userId } }: PayloadAction<{ lineKey: string; userId: string }>,
    ) {
      const line = findLine(state, lineKey);
      if (!line) return;
      const ids = line.participantIds ?? [];
      assignLine(line, ids.includes(userId) ? ids.filter((id) => id !== userId) : [...ids, userId]);
    },
    /** Makes a failed split the cart again, with its notes, its friends and who had what. */
    splitRestored: (_state, { payload: order }: PayloadAction<Order>): CartState => ({
      ...initialState,
      venue: { id: order.venue.id, name: order.venue.name },
      lines: order.items,
      mode: order.mode,
      scheduledFor: order.scheduledFor,
      kitchenNote: order.kitchenNote ?? '',
      courierNote: order.courierNote ?? '',
      splitFriends: order.shares?.slice(1).map(({ user }) => user) ?? [],
      splitType: order.splitType === 'by_item' ? 'by_item' : 'equal',
    }),
    /** A cart that was changed while its payment was open is not the one that was ordered, and stays. */
    cartOrdered(state, { payload: orderedLines }: PayloadAction<OrderLine[]>) {
      const isSameCart =
        orderedLines.length === state.lines.length &&
        orderedLines.every((line) => findLine(state, getLineKey(line))?.qty === line.qty);
      return isSameCart ? initialState : state;
    },
    cartCleared: () => initialState,
  },
  extraReducers(builder) {
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(api.endpoints.quoteOrder.matchFulfilled, (state, { payload: quote }) => {
        for (const quotedLine of quote.items) {
          const line = findLine(state, getLineKey(quotedLine));
          if (line) Object.assign(line, { name: quotedLine.name, unitPrice: quotedLine.unitPrice });
        }
      });
  },
  selectors: {
    selectCartItemCount: ({ lines }) => lines.reduce((itemCount, line) => itemCount + line.qty, 0),
    selectCartSubtotal: ({ lines }) => lines.reduce((subtotal, line) => subtotal + line.qty * line.unitPrice, 0),
  },
});

export const {
  linesAdded,
  lineQuantityChanged,
  cartDetailsChanged,
  splitTypeChanged,
  splitFriendsChanged,
  lineParticipantToggled,
  splitRestored,
  cartOrdered,
  cartCleared,
} = cartSlice.actions;
export const { selectCartItemCount, selectCartSubtotal } = cartSlice.selectors;
