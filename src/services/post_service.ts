import { isAnyOf } from '@reduxjs/toolkit';
import { api } from '@/generated/api';
import { toAppError, type AppError } from '@/lib/errors/app_error';
import type { LocalMedia } from '@/lib/media/media_picker';
import { capturePosterFrame } from '@/lib/media/poster_frame';
import { deleteDraftFile, findDraftFileUri, storeDraftFile } from '@/lib/storage/draft_file_storage';
import type { AppThunk, StartListening } from '@/store/app_store';
import { signedOut } from '@/store/auth_slice';
import { postDraftChanged, postDraftCleared, type PostDraft } from '@/store/post_draft_slice';
import { postUploadChanged } from '@/store/post_upload_slice';
import { uploadMedia, uploadPoster } from './upload_service';

export function setDraftMedia({ uri, mediaType }: LocalMedia): AppThunk {
  return async (dispatch) => {
    dispatch(postDraftChanged({ file: { fileKey: await storeDraftFile(uri), mediaType }, mediaId: null }));
    dispatch(postUploadChanged({ status: 'idle' }));
  };
}

function uploadDraftFile({ file, kind }: PostDraft): AppThunk<string> {
  return async (dispatch) => {
    const uri = file && (await findDraftFileUri(file.fileKey));
    if (!uri) throw { code: 'file_damaged', detail: 'The file of the draft is missing' } satisfies AppError;

    const { id, mediaType } = await dispatch(
      uploadMedia(uri, kind, (progress) => dispatch(postUploadChanged({ status: 'uploading', progress }))),
    );
    // A video that this device cannot decode is posted without a poster.
    const posterUri = mediaType === 'video' && (await capturePosterFrame(uri).catch(() => null));
    if (posterUri) await dispatch(uploadPoster(id, posterUri));
    dispatch(postDraftChanged({ mediaId: id }));
    return id;
  };
}

/** Resolves with whether the draft was posted. After a failure it is kept, and the upload's state holds the error. */
export function publishDraft(): AppThunk<boolean> {
  return async (dispatch, getState, { flushStorage }) => {
    const draft = getState().postDraft;
    const { kind, caption, orderTag } = draft;
    dispatch(postUploadChanged({ status: 'uploading', progress: 0 }));
    try {
      await flushStorage();
      const mediaId = draft.mediaId ?? (await dispatch(uploadDraftFile(draft)));
      const itemIds = orderTag?.dishes.filter(({ isTagged }) => isTagged).map(({ itemId }) => itemId);
      const body = { kind, caption, mediaId, orderId: orderTag?.orderId, itemIds };
      await dispatch(api.endpoints.createPost.initiate({ body }, { track: false })).unwrap();
      dispatch(postDraftCleared());
      return true;
    } catch (failure) {
      const error = toAppError(failure);
      if (error.code === 'not_found' && draft.mediaId) {
        // The server has deleted the earlier upload, because nothing attached it in time.
        dispatch(postDraftChanged({ mediaId: null }));
        return dispatch(publishDraft());
      }
      dispatch(postUploadChanged({ status: 'failed', error }));
      return false;
    }
  };
}

export function addPostDraftListener(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(postDraftCleared, signedOut),
    async effect(_action, { getOriginalState }) {
      if (getOriginalState().postDraft.file) await deleteDraftFile();
    },
  });
}
