import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Address, type Config, type User } from '@/generated/api';
import { signedIn, signedOut } from './auth_slice';

const MAX_RECENT_SEARCH_COUNT = 8;

/** The last known account data, which lets the app open without a connection. */
interface AccountState {
  user: User | null;
  addresses: Address[] | null;
  selectedAddressId: string | null;
  recentSearches: string[];
  config: Config | null;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
}

const initialState: AccountState = {
  user: null,
  addresses: null,
  selectedAddressId: null,
  recentSearches: [],
  config: null,
  clockOffsetMs: 0,
};

const { getAccount, updateAccount, listAddresses, createAddress, getConfig } = api.endpoints;

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    addressSelected(state, { payload: addressId }: PayloadAction<string>) {
      state.selectedAddressId = addressId;
    },
    searchRecorded(state, { payload: query }: PayloadAction<string>) {
      state.recentSearches = [...new Set([query, ...state.recentSearches])].slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    searchesCleared(state) {
      state.recentSearches = [];
    },
  },
  extraReducers(builder) {
    builder
      .addCase(signedIn, (state, { payload }) => {
        state.user = payload.user;
      })
      .addCase(signedOut, ({ config, clockOffsetMs }) => ({ ...initialState, config, clockOffsetMs }))
      .addMatcher(isAnyOf(getAccount.matchFulfilled, updateAccount.matchFulfilled), (state, { payload: user }) => {
        if (state.user?.id === user.id) state.user = user;
      })
      .addMatcher(listAddresses.matchFulfilled, (state, { payload }) => {
        if (state.user) state.addresses = payload.items;
      })
      .addMatcher(createAddress.matchFulfilled, (state, { payload: address }) => {
        if (state.user?.id !== address.userId) return;
        state.addresses = [...(state.addresses ?? []).filter(({ id }) => id !== address.id), address];
        state.selectedAddressId = address.id;
      })
      .addMatcher(getConfig.matchFulfilled, (state, { payload: config, meta }) => {
        state.config = config;
        state.clockOffsetMs = Date.parse(config.now) - meta.fulfilledTimeStamp;
      });
  },
});

export const { addressSelected, searchRecorded, searchesCleared } = accountSlice.actions;
