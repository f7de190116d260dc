import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { type BuiltInList, type ListRules, openBuiltInList } from '../../src/core/matching/builtInList';
import { compileBlockList } from './compile';
import { COMPILED_FOLDER, LIST_FOLDER } from './folders';

const RULES_FILE = path.join(COMPILED_FOLDER, 'rules.json');

const changedAt = (file: string): number => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const isOutdated = (): boolean =>
    ['.', ...readdirSync(LIST_FOLDER, { recursive: true, encoding: 'utf8' })]
        .map(name => path.join(LIST_FOLDER, name))
        .some(source => !source.startsWith(COMPILED_FOLDER) && changedAt(source) > changedAt(RULES_FILE));

/** Opens the compiled files that the app ships, compiling them first if a source has changed since. */
export const openShippedList = (): BuiltInList => {
    if (isOutdated()) {
        compileBlockList({ outFolder: COMPILED_FOLDER });
    }
    return openBuiltInList(
        new Uint8Array(readFileSync(path.join(COMPILED_FOLDER, 'index.bin'))).buffer,
        JSON.parse(readFileSync(RULES_FILE, 'utf8')) as ListRules,
    );
};
