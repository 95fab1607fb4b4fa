import { current } from '@reduxjs/toolkit';
import { api, type Message, type Room } from '@/generated/api';
import { mergeHistories, type MessageHistory } from '@/lib/chat/message_history';
import { toAppError } from '@/lib/errors/app_error';
import { describePagedEndpoint, type Cursor, type Page } from './paging';

export const MESSAGE_PAGE_SIZE = 50;

/** After this long a history is loaded from scratch, which renews its photo URLs and drops removed content. */
const MAX_HISTORY_AGE_MS = 30 * 60_000;

type FetchPage = (params: object) => Promise<Page<Message>>;

async function fetchLatestMessages(fetchPage: FetchPage): Promise<MessageHistory> {
  const { items, nextCursor } = await fetchPage({ limit: MESSAGE_PAGE_SIZE });
  return { messages: items, syncedSequence: items[0]?.sequence ?? 0, olderCursor: nextCursor, loadedAtMs: Date.now() };
}

async function fetchMissedMessages(fetchPage: FetchPage, afterSequence: number): Promise<MessageHistory> {
  const messages: Message[] = [];
  let cursor: Cursor = null;
  do {
    const page: Page<Message> = await fetchPage({ afterSequence, cursor, limit: MESSAGE_PAGE_SIZE });
    messages.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { messages, syncedSequence: messages.at(-1)?.sequence ?? afterSequence, olderCursor: null, loadedAtMs: 0 };
}

export const chatApi = api
  .enhanceEndpoints({
    // Their results and events update the cache, so nothing needs to be fetched again.
    endpoints: { sendMessage: { invalidatesTags: [] }, markRoomRead: { invalidatesTags: [] } },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      roomPages: build.infiniteQuery<Page<Room>, void, Cursor>(
        describePagedEndpoint('rooms', () => ({ url: '/rooms' })),
      ),
      /** The first fetch loads the latest page. A refetch loads only what the cached history has missed. */
      messageHistory: build.query<MessageHistory, string>({
        async queryFn(roomId, { getState }, _options, sendRequest) {
          const fetchPage: FetchPage = async (params) => {
            const { data, error } = await sendRequest({ url: `/rooms/${encodeURIComponent(roomId)}/messages`, params });
            if (error) throw error;
            return data as Page<Message>;
          };
          const cached = selectMessageHistory(getState(), roomId);
          const isReusable = cached !== undefined && Date.now() - cached.loadedAtMs < MAX_HISTORY_AGE_MS;
          try {
            return {
              data: await (isReusable
                ? fetchMissedMessages(fetchPage, cached.syncedSequence)
                : fetchLatestMessages(fetchPage)),
            };
          } catch (error) {
            return { error: toAppError(error) };
          }
        },
        merge: (cached, fetched) => mergeHistories(current(cached), fetched),
        providesTags: (_history, _error, roomId) => [{ type: 'messages', id: roomId }],
      }),
    }),
  });

export function selectMessageHistory(state: unknown, roomId: string): MessageHistory | undefined {
  const selectQuery = chatApi.endpoints.messageHistory.select(roomId);
  return selectQuery(state as Parameters<typeof selectQuery>[0]).data;
}

export const { useRoomPagesInfiniteQuery, useMessageHistoryQuery, useMarkRoomReadMutation } = chatApi;
