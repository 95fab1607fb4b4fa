import { api } from '@/generated/api';

export const { useDeclineShareMutation } = api.enhanceEndpoints({
  endpoints: { declineShare: { invalidatesTags: ['orders'] } },
});
