import { once } from 'node:events';
import { createServer } from 'node:http';
import { DEMO_SITE_PORT } from '../../dev/demoSite';

const page = (loads: number) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Demo site</title>
<link rel="icon" href="data:,">
<body style="font: 18px/1.5 sans-serif; max-width: 32em; margin: 15vh auto; padding: 0 1em">
<h1>A harmless demo site</h1>
<p>The dev extension blocks this site. Requests that have reached it: ${loads}.</p>
<p>“Open anyway” is good for one page load. Reload, or go to <a href="/next">the next page</a>, to be stopped again.</p>`;

/** Resolves with the function that stops it. */
export const serveDemoSite = async (): Promise<() => void> => {
    let loads = 0;
    const server = createServer((_request, response) =>
        response.writeHead(200, { 'content-type': 'text/html', 'cache-control': 'no-store' }).end(page(++loads)),
    );
    await once(server.listen(DEMO_SITE_PORT, '127.0.0.1'), 'listening');
    return () => server.close().closeAllConnections();
};
