import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppError } from '@/lib/errors/app_error';
import { signedOut } from './auth_slice';
import { postDraftCleared } from './post_draft_slice';

type PostUpload =
  { status: 'idle' } | { status: 'uploading'; progress: number } | { status: 'failed'; error: AppError };

const initialState = { status: 'idle' } as PostUpload;

/** An upload outlives the New post screen, but not the app, so this slice is not persisted. */
export const postUploadSlice = createSlice({
  name: 'postUpload',
  initialState,
  reducers: {
    postUploadChanged: (_state, { payload }: PayloadAction<PostUpload>) => payload,
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, () => initialState).addCase(postDraftCleared, () => initialState),
});

export const { postUploadChanged } = postUploadSlice.actions;
