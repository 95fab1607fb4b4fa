import { router } from 'expo-router';
import { postDraftChanged, type PostDraft } from '@/store/post_draft_slice';
import { useAppDispatch } from './use_app_store';

/** Returns the function that opens New post with its audience chosen, whatever an earlier draft had. */
export function usePostStarter(): (draft: Pick<PostDraft, 'kind'>) => void {
  const dispatch = useAppDispatch();
  return (draft) => {
    dispatch(postDraftChanged(draft));
    router.push('/new-post');
  };
}
