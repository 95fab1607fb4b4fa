import { api, type MenuImport } from '@/generated/api';
import type { AppThunk } from '@/store/app_store';
import { uploadFile } from './upload_service';

export function previewMenuFile(venueId: string, uri: string): AppThunk<MenuImport> {
  return uploadFile(`/venues/${venueId}/menu-imports?dryRun=true`, uri);
}

export function importMenuFile(venueId: string, uri: string): AppThunk<MenuImport> {
  return async (dispatch) => {
    const result = await dispatch(uploadFile<MenuImport>(`/venues/${venueId}/menu-imports`, uri));
    dispatch(api.util.invalidateTags(['menus']));
    return result;
  };
}
