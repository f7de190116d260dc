import { existsSync } from 'node:fs';
import which from 'which';

const NAMES_ON_PATH = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(name => `/Applications/${name}.app/Contents/MacOS/${name}`);

export const CHROMIUM_MISSING = 'Chromium was not found: install it, or set CHROMIUM_PATH.';

// Chromium refuses to start its sandbox as root.
export const SANDBOX_ARGS = process.getuid?.() === 0 ? ['--no-sandbox'] : [];

export const findChromium = (): string | undefined =>
    process.env.CHROMIUM_PATH ??
    NAMES_ON_PATH.map(name => which.sync(name, { nothrow: true })).find(found => found !== null) ??
    MAC_APPS.find(existsSync);

/** Launch options for a Chromium in which every named host is the loopback server on `port`. */
export const sealedChromium = (port: number): { executablePath: string; pipe: true; args: string[] } => {
    const executablePath = findChromium();
    if (!executablePath) {
        throw new Error(CHROMIUM_MISSING);
    }
    const args = [
        `--host-resolver-rules=MAP * 127.0.0.1:${port}, EXCLUDE 127.0.0.1, EXCLUDE localhost`,
        '--no-proxy-server',
        '--disable-quic',
        '--disable-component-update',
        ...SANDBOX_ARGS,
    ];
    return { executablePath, pipe: true, args };
};
