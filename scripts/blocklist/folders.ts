import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fromRoot } from '../paths';

export const LIST_FOLDER = fromRoot('blocklist');
export const PUBLIC_FOLDER = path.join(LIST_FOLDER, 'public');
export const COMPILED_FOLDER = path.join(LIST_FOLDER, 'compiled');

/** Readers see the old file or the new one, never a part of either. */
export const writeWhole = (file: string, contents: string | Uint8Array): void => {
    const draft = `${file}.${process.pid}.tmp`;
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(draft, contents);
    renameSync(draft, file);
};
