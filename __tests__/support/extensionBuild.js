import { execFile } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { fromRoot } from '../../scripts/paths';

/** `npm run test:firefox` sets the variable. */
export const BROWSER = process.env.EBBLINE_BROWSER ?? 'chrome';

export const scratchFolder = () => mkdtempSync(path.join(tmpdir(), 'ebbline-'));

/** Runs the build's own command, since Vite does not load inside Jest. Gives what it printed. */
export const runBuild = (flavour, outFolder, ...args) =>
    promisify(execFile)(
        process.execPath,
        ['--import', 'tsx', 'scripts/extension/cli.ts', flavour, '--out', outFolder, ...args],
        { cwd: fromRoot(), env: { ...process.env, NODE_ENV: 'production' } },
    );
