import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { emulators } from '../../firebase.json';

/**
 * Stands between a built background script and the emulators. `sent` holds every request. `fault` may answer a call's
 * name with 'cut', 'hold' (the server acts, and its reply never comes) or an HTTP status.
 */
export const tapEmulators = async backgroundFile => {
    const wire = {
        sent: [],
        fault: null,
        calls: name => wire.sent.filter(request => request.name === name),
        close: () => server.close().closeAllConnections(),
    };

    // Wrong codes are counted per caller, and other tests send their own.
    const caller = randomUUID();
    const server = http.createServer(async (request, response) => {
        const { method, url } = request;
        const headers = { ...request.headers, 'x-forwarded-for': caller };
        const name = /\w+(?=\?|$)/.exec(url)[0];
        const body = await text(request).catch(() => '');
        const fault = method === 'POST' && wire.fault?.(name);
        const seen = { name: method === 'POST' ? name : method, url, headers, body, status: null };
        wire.sent.push(seen);
        if (fault === 'cut') {
            response.destroy();
        } else if (typeof fault === 'number') {
            response.writeHead(fault).end(JSON.stringify({ error: { code: fault, message: 'UNAVAILABLE' } }));
        } else {
            const { port } = url.includes('googleapis.com') ? emulators.auth : emulators.functions;
            http.request({ host: '127.0.0.1', port, method, path: url, headers, agent: false }, reply => {
                seen.status = reply.statusCode;
                return fault === 'hold'
                    ? reply.resume()
                    : reply.pipe(response.writeHead(reply.statusCode, reply.headers));
            })
                .on('error', () => response.destroy())
                .end(body);
        }
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    const ports = new RegExp(`port:(${emulators.auth.port}|${emulators.functions.port})\\b`, 'g');
    const script = readFileSync(backgroundFile, 'utf8');
    expect(script.match(ports)).toHaveLength(2);
    writeFileSync(backgroundFile, script.replace(ports, `port:${server.address().port}`));
    return wire;
};
