import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api, type OrderLine, type OrderMode } from '@/generated/api';
import { signedOut } from './auth_slice';

export const MAX_LINE_QUANTITY = 99;
export const MAX_LINE_COUNT = 100;

export interface CartVenue {
  id: string;
  name: string;
}

interface CartDetails {
  mode: OrderMode;
  scheduledFor: string | null;
  kitchenNote: string;
  courierNote: string;
}

export interface CartState extends CartDetails {
  venue: CartVenue | null;
  /** Names and prices are for display. Only the server's quote decides what is charged. */
  lines: OrderLine[];
}

const initialState: CartState = {
  venue: null,
  lines: [],
  mode: 'delivery',
  scheduledFor: null,
  kitchenNote: '',
  courierNote: '',
};

/** Lines with the same item and options have the same key. */
export function getLineKey({ itemId, optionIds }: Pick<OrderLine, 'itemId' | 'optionIds'>): string {
  return JSON.stringify([itemId, ...[...optionIds].sort()]);
}

function findLine(state: CartState, lineKey: string): OrderLine | undefined {
  return state.lines.find((line) => getLineKey(line) === lineKey);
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
        else state.lines.push({ ...line });
      }
    },
    lineQuantityChanged(state, { payload: { lineKey, qty } }: PayloadAction<{ lineKey: string; qty: number }>) {
      const lines = state.lines
        .map((line) => (getLineKey(line) === lineKey ? { ...line, qty } : line))
        .filter((line) => line.qty > 0);
      return lines.length > 0 ? { ...state, lines } : initialState;
    },
    cartDetailsChanged: (state, { payload }: PayloadAction<Partial<CartDetails>>) => ({ ...state, ...payload }),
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
    selectItemQuantity: ({ lines }, itemId: string) =>
      lines.reduce((quantity, line) => quantity + (line.itemId === itemId ? line.qty : 0), 0),
  },
});

export const { linesAdded, lineQuantityChanged, cartDetailsChanged, cartCleared } = cartSlice.actions;
export const { selectCartItemCount, selectCartSubtotal, selectItemQuantity } = cartSlice.selectors;
