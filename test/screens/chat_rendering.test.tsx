import { act, fireEvent, screen } from '@testing-library/react-native';
import { chatApi } from '@/repositories/chat_repository';
import { openApp, server } from '../support/app_harness';
import { createDirectChat, sendText } from '../support/chat_fixtures';
import { listRenderedIds } from '../support/render_profiler';

const MESSAGE_COUNT = 10_000;

function mockProfileComponent(...profileArguments) {
  return jest.requireActual('../support/render_profiler').profileComponent(...profileArguments);
}

jest.mock('@/components/chat/message_composer', () =>
  mockProfileComponent('@/components/chat/message_composer', 'MessageComposer'),
);
jest.mock('@/components/chat/message_list', () =>
  mockProfileComponent('@/components/chat/message_list', 'MessageList'),
);
jest.mock('@/screens/chat/room_header', () => mockProfileComponent('@/screens/chat/room_header', 'RoomHeader'));

async function openLongRoom() {
  const { ada, grace, room, roomPath } = await createDirectChat(server.url);
  const template = await sendText(grace, room, 'First');
  const store = await openApp(ada, roomPath);
  await screen.findByText('First');
  const messages = Array.from({ length: MESSAGE_COUNT }, (_, index) => {
    const sequence = MESSAGE_COUNT - index;
    return {
      ...template,
      sequence,
      id: `id-${sequence}`,
      clientMessageId: `client-${sequence}`,
      text: `Line ${sequence}`,
    };
  });
  act(
    () =>
      void store.dispatch(
        chatApi.util.updateQueryData('messageHistory', room.id, (history) => ({
          ...history,
          messages,
          syncedSequence: MESSAGE_COUNT,
        })),
      ),
  );
  await screen.findByText('Line 10000');
  return store;
}

it('re-renders only the input while typing in a room of 10,000 messages', async () => {
  const store = await openLongRoom();
  const typeMessage = (text) => fireEvent.changeText(screen.getByLabelText('Message'), text);
  expect(listRenderedIds(store, typeMessage, ['Pizz', 'Pizza'])).toEqual(['MessageComposer']);
});

it('mounts under 100 of 10,000 messages', async () => {
  await openLongRoom();
  expect(screen.getAllByText(/^Line \d+$/).length).toBeLessThan(100);
});
