import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** An HTTP server on a free port. `answer` gets each request and returns `[status, body]`; an object is sent as JSON. */
export const startLoopbackServer = async answer => {
    const requests = [];
    const server = createServer(async (incoming, response) => {
        const { method, url, headers } = incoming;
        const request = { method, url, headers, body: await text(incoming) };
        requests.push(request);
        const [status, body = ''] = await answer(request);
        response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return {
        url: `http://127.0.0.1:${server.address().port}`,
        requests,
        close: () => server.close().closeAllConnections(),
    };
};
