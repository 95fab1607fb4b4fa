// Runs the app's outbox, socket client and history for two users, each on their own server instance.
import { setTimeout as sleep } from 'node:timers/promises';
import { chatApi, selectMessageHistory } from '@/repositories/chat_repository';
import { startAppRuntime } from '@/services/app_runtime';
import { signIn } from '@/services/session_service';
import { connectivityChanged } from '@/store/connection_slice';
import { messageQueued } from '@/store/outbox_slice';
import { createDirectChat } from '../support/chat_fixtures';
import { startServerProcess } from '../support/server_process';
import { startTcpProxy } from '../support/tcp_proxy';

const MESSAGE_COUNT = 1_000;
const BATCH_SIZE = 20;

const cleanupSteps = [];

afterAll(async () => {
  for (const runStep of cleanupSteps.reverse()) await runStep();
});

function waitForState(store, isReached) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (!isReached(store.getState())) return;
      unsubscribe();
      resolve();
    }
    checkState();
  });
}

async function startDevice(serverUrl, reportError) {
  const proxy = await startTcpProxy(serverUrl);
  const { store, stopRuntime } = startAppRuntime({ apiUrl: proxy.url, reportError });
  cleanupSteps.push(proxy.stopProxy, stopRuntime);
  await waitForState(store, (state) => state.auth.isRestored);
  return {
    store,
    cutNetwork() {
      proxy.cutConnections();
      store.dispatch(connectivityChanged(false));
    },
    restoreNetwork: () => store.dispatch(connectivityChanged(true)),
  };
}

it('delivers 1,000 messages exactly once and in order across instances while both connections are cut', async () => {
  const server = await startServerProcess(['--peer']);
  cleanupSteps.push(server.stopServer);
  const { ada, grace, room } = await createDirectChat(server.url);
  const reportError = jest.fn();
  const sender = await startDevice(server.url, reportError);
  const receiver = await startDevice(server.peerUrl, reportError);
  await sender.store.dispatch(signIn(`dev:${ada.accountName}`));
  await receiver.store.dispatch(signIn(`dev:${grace.accountName}`));
  await receiver.store.dispatch(chatApi.endpoints.messageHistory.initiate(room.id));
  const waitForOutboxSize = (size) => waitForState(sender.store, ({ outbox }) => outbox.messages.length <= size);

  const texts = Array.from({ length: MESSAGE_COUNT }, (_, index) => `Message ${index}`);
  for (let batchIndex = 0; batchIndex < MESSAGE_COUNT / BATCH_SIZE; batchIndex += 1) {
    const batch = texts.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE);
    for (const text of batch) sender.store.dispatch(messageQueued({ roomId: room.id, text }));
    await waitForOutboxSize(15);
    receiver.cutNetwork();
    // The varying delay cuts some requests before the server has stored them, and some after.
    await sleep(batchIndex % 6);
    sender.cutNetwork();
    await sleep(10);
    sender.restoreNetwork();
    await waitForOutboxSize(8);
    receiver.restoreNetwork();
    await waitForOutboxSize(0);
  }

  await waitForState(receiver.store, (state) => selectMessageHistory(state, room.id).syncedSequence >= MESSAGE_COUNT);
  const { messages } = selectMessageHistory(receiver.store.getState(), room.id);
  expect(messages.map(({ text }) => text).reverse()).toEqual(texts);
  expect(reportError).not.toHaveBeenCalled();
});
