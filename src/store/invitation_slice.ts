import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api } from '@/generated/api';

/** The code of an invitation that was opened while signed out. It lasts until onboarding is finished. */
interface InvitationState {
  referralCode: string;
}

const initialState: InvitationState = { referralCode: '' };
const { createReferral, updateAccount } = api.endpoints;

export const invitationSlice = createSlice({
  name: 'invitation',
  initialState,
  reducers: {
    invitationAccepted: (_state, { payload: referralCode }: PayloadAction<string>) => ({ referralCode }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(createReferral.matchFulfilled, updateAccount.matchFulfilled), () => initialState),
});

export const { invitationAccepted } = invitationSlice.actions;
