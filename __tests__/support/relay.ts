import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { EMULATOR_PORTS, LOCALHOST } from '../../dev/emulators/connection';
import { afterThisTest } from './cleanUp';

/**
 * A bad connection to one emulator. Give a phone `relay.ports`, then replace a
 * hook: it delays by waiting, and cuts the connection by throwing.
 */
export async function relayTo(emulator) {
  const relay = {
    ports: {},
    beforeRequest: async _url => {},
    beforeReply: async _url => {},
  };

  const server = createServer(async (incoming, outgoing) => {
    const { url, method, headers } = incoming;
    try {
      await relay.beforeRequest(url);
      const onward = request({
        host: LOCALHOST,
        port: EMULATOR_PORTS[emulator],
        path: url,
        method,
        headers,
      });
      const [reply] = await once(incoming.pipe(onward), 'response');
      await relay.beforeReply(url);
      reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers));
    } catch {
      outgoing.destroy();
    }
  }).listen(0, LOCALHOST);

  await once(server, 'listening');
  afterThisTest(() => server.close().closeAllConnections());
  relay.ports[emulator] = server.address().port;
  return relay;
}

export async function cutConnection() {
  throw new Error('The connection was cut.');
}
