import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { fromRoot } from '../paths';

/** Where the preview is built, and where tests and benchmarks find it. */
export const PREVIEW_FOLDER = fromRoot(process.env.PREVIEW_FOLDER ?? 'dist/preview');

export const serveBuiltPreview = async (): Promise<{ port: number; origin: string; close(): void }> => {
    const files = sirv(PREVIEW_FOLDER, { maxAge: 3600 });
    // Any other address is a blank page, from which storage can be reached without starting the app.
    const server = createServer((request, response) =>
        files(request, response, () => {
            response.end('<!doctype html>');
        }),
    );
    server.listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    return { port, origin: `http://127.0.0.1:${port}`, close: () => server.close().closeAllConnections() };
};
