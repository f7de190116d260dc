import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { dependencies, version } from '../../package.json';
import { fromRoot } from '../paths';

const functionsManifest = {
    name: 'ebbline-functions',
    version,
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: {
        'firebase-admin': dependencies['firebase-admin'],
        'firebase-functions': dependencies['firebase-functions'],
    },
};

/** Running emulators reload at every write, which would cut off the calls that they are serving. */
export const writeIfChanged = (file: string, text: string): void => {
    if (!existsSync(file) || readFileSync(file, 'utf8') !== text) {
        mkdirSync(path.dirname(file), { recursive: true });
        writeFileSync(file, text);
    }
};

/** Writes a package whose exports are the functions that `entry` exports as its default. Core is bundled in. */
export const bundleFunctions = async (entry: string, folder: string): Promise<void> => {
    const { outputFiles } = await build({
        stdin: { contents: `module.exports = require('./${entry}').default;`, resolveDir: fromRoot() },
        absWorkingDir: fromRoot(),
        outfile: path.join(folder, functionsManifest.main),
        bundle: true,
        platform: 'node',
        target: 'node20',
        external: Object.keys(functionsManifest.dependencies),
        write: false,
    });
    outputFiles.forEach(output => writeIfChanged(output.path, output.text));
    writeIfChanged(path.join(folder, 'package.json'), JSON.stringify(functionsManifest, null, 4));
};
