import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import net from 'node:net';
import { fromRoot } from '../../paths';

/** A page's HTML, or a handler for any other answer. */
export type Route = string | ((response: http.ServerResponse) => void);

/** One loopback server that stands for every site, over http and https alike. */
export interface LoopbackWeb {
    port: number;
    /** By `host/path`. Any other address gets a page with the heading "Site". */
    routes: Map<string, Route>;
    requests: { host: string; path: string }[];
    /** The `host/path?query` of each request to the domain or below it, apart from favicons. */
    requestsTo(domain: string): string[];
    /** The hosts named in TLS handshakes. */
    handshakes: string[];
    reset(): void;
    close(): void;
}

const TLS_FIRST_BYTE = 0x16;
const PLAIN_SITE = '<!doctype html><title>Site</title><h1>Site</h1>';

export const startLoopbackWeb = async (): Promise<LoopbackWeb> => {
    const routes = new Map<string, Route>();
    const requests: LoopbackWeb['requests'] = [];
    const handshakes: string[] = [];
    const sockets = new Set<net.Socket>();

    const answer: http.RequestListener = ({ headers, url: path = '/' }, response) => {
        const host = (headers.host ?? '').replace(/\.?(:\d+)?$/, '');
        requests.push({ host, path });
        const route = routes.get(host + path.split('?')[0]) ?? PLAIN_SITE;
        response.setHeader('content-type', 'text/html; charset=utf-8');
        return typeof route === 'string' ? response.end(route) : route(response);
    };

    const pem = readFileSync(fromRoot('__tests__/fixtures/loopback.pem'));
    const plain = http.createServer(answer);
    const secure = https.createServer(
        {
            key: pem,
            cert: pem,
            SNICallback: (host, proceed) => {
                handshakes.push(host);
                proceed(null);
            },
        },
        answer,
    );
    const listener = net.createServer(socket => {
        sockets.add(socket);
        socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
        socket.once('data', first => {
            socket.pause().unshift(first);
            (first[0] === TLS_FIRST_BYTE ? secure : plain).emit('connection', socket);
            process.nextTick(() => socket.resume());
        });
    });
    await once(listener.listen(0, '127.0.0.1'), 'listening');

    return {
        port: (listener.address() as net.AddressInfo).port,
        routes,
        requests,
        handshakes,
        requestsTo: domain =>
            requests
                .filter(({ host, path }) => `.${host}`.endsWith(`.${domain}`) && path !== '/favicon.ico')
                .map(({ host, path }) => host + path),
        reset: () => {
            routes.clear();
            requests.length = 0;
            handshakes.length = 0;
        },
        close: () => {
            listener.close();
            sockets.forEach(socket => socket.destroy());
        },
    };
};
