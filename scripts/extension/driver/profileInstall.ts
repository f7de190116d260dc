import { execFileSync } from 'node:child_process';
import { createHash, createPublicKey } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { version } from '../../../package.json';
import type { sealedChromium } from '../../web/chromium';

/** Chromium names an extension by a hash of its key or, unpacked, of its path, in the letters a to p. */
const idFrom = (source: string | Buffer): string =>
    createHash('sha256')
        .update(source)
        .digest('hex')
        .slice(0, 32)
        .replace(/./g, digit => (parseInt(digit, 16) + 10).toString(26));

/**
 * Makes the extension present as Chromium starts. `--load-extension` installs it a moment late, which on a busy machine
 * cancels the first navigation, so it is packed where a profile may hold an extension from outside the store: on Linux.
 */
export const installInProfile = (
    folder: string,
    profile: string,
    chromium: ReturnType<typeof sealedChromium>,
): { id: string; args: string[] } => {
    if (process.platform !== 'linux') {
        return { id: idFrom(realpathSync(folder)), args: [`--load-extension=${folder}`] };
    }
    if (!existsSync(`${folder}.crx`)) {
        const packing = ['--headless', `--user-data-dir=${profile}-packing`, `--pack-extension=${folder}`];
        execFileSync(chromium.executablePath, [...chromium.args, ...packing], { stdio: 'ignore' });
    }
    const id = idFrom(createPublicKey(readFileSync(`${folder}.pem`)).export({ type: 'spki', format: 'der' }));
    const listing = path.join(profile, 'External Extensions', `${id}.json`);
    mkdirSync(path.dirname(listing), { recursive: true });
    writeFileSync(listing, JSON.stringify({ external_crx: `${folder}.crx`, external_version: version }));
    return { id, args: [] };
};
