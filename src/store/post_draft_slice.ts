import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MediaType, Order, PostKind } from '@/generated/api';
import { signedOut } from './auth_slice';

export const MAX_TAGGED_DISH_COUNT = 10;

export interface OrderTag {
  orderId: string;
  venueName: string;
  dishes: { itemId: string; name: string; isTagged: boolean }[];
}

export interface PostDraft {
  kind: PostKind;
  caption: string;
  file: { fileKey: string; mediaType: MediaType } | null;
  /** The id of `file` once it is uploaded, so that a retry neither sends nor posts it twice. */
  mediaId: string | null;
  orderTag: OrderTag | null;
}

const initialState: PostDraft = { kind: 'story', caption: '', file: null, mediaId: null, orderTag: null };

export const postDraftSlice = createSlice({
  name: 'postDraft',
  initialState,
  reducers: {
    postDraftChanged: (state, { payload }: PayloadAction<Partial<PostDraft>>) => ({ ...state, ...payload }),
    orderTagged(state, { payload: order }: PayloadAction<Order>) {
      const nameByItemId = new Map(order.items.map(({ itemId, name }) => [itemId, name]));
      const dishes = [...nameByItemId].map(([itemId, name], index) => ({
        itemId,
        name,
        isTagged: index < MAX_TAGGED_DISH_COUNT,
      }));
      state.orderTag = { orderId: order.id, venueName: order.venue.name, dishes };
    },
    dishTagToggled(state, { payload: itemId }: PayloadAction<string>) {
      const dish = state.orderTag?.dishes.find((candidate) => candidate.itemId === itemId);
      if (dish) dish.isTagged = !dish.isTagged;
    },
    postDraftCleared: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { postDraftChanged, orderTagged, dishTagToggled, postDraftCleared } = postDraftSlice.actions;
