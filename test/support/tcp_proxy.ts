import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards connections to a test server on loopback, and can cut them as a failing network does. */
export async function startTcpProxy(targetUrl) {
  const clientSockets = new Set();
  const proxy = createServer({ noDelay: true }, (clientSocket) => {
    const serverSocket = connect({ host: '127.0.0.1', port: Number(new URL(targetUrl).port), noDelay: true });
    clientSockets.add(clientSocket);
    pipeline(clientSocket, serverSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cutConnections() {
    for (const clientSocket of clientSockets) clientSocket.destroy();
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    cutConnections,
    stopProxy() {
      proxy.close();
      cutConnections();
    },
  };
}
