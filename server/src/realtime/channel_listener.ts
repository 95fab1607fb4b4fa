import pg from 'pg';

const RECONNECT_DELAY_MS = 500;
const KEEP_ALIVE_DELAY_MS = 10_000;

interface ChannelListenerOptions {
  clientConfig: pg.ClientConfig;
  channel: string;
  onPayload: (payloadText: string) => void;
  onInterruption: (error: unknown) => void;
}

interface ChannelListener {
  isConnected: () => boolean;
  close: () => Promise<void>;
}

/** Holds a LISTEN connection and reopens it whenever it ends. */
export async function listenToChannel(options: ChannelListenerOptions): Promise<ChannelListener> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isListening = false;
  let isClosed = false;

  async function openConnection(): Promise<void> {
    client = new pg.Client({
      ...options.clientConfig,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('notification', ({ payload }) => options.onPayload(payload ?? ''));
    client.on('error', handleFailure);
    await client.connect();
    await client.query(`listen ${options.channel}`);
    isListening = true;
  }

  function handleFailure(error: unknown): void {
    if (isClosed) return;
    isListening = false;
    options.onInterruption(error);
    void client.end();
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => void openConnection().catch(handleFailure), RECONNECT_DELAY_MS);
  }

  await openConnection();
  return {
    isConnected: () => isListening,
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
