import { runInNewContext } from 'node:vm';
import { buildSync } from 'esbuild';
import { fromRoot } from '../../scripts/paths';

// Jest cannot import media files. esbuild resolves each import to its file name, and fails if the file is missing.
const { outputFiles } = buildSync({
    stdin: {
        contents: "export * from './catalogue'; export * from './sounds';",
        resolveDir: fromRoot('src/assets/content'),
    },
    bundle: true,
    write: false,
    outdir: 'unwritten',
    globalName: 'content',
    assetNames: '[name]',
    loader: { '.webp': 'file', '.mp4': 'file', '.mp3': 'file' },
});
const bundle = outputFiles.find(file => file.path.endsWith('.js')).text;

export const { CATALOGUE, SOUNDS } = JSON.parse(runInNewContext(`${bundle}; JSON.stringify(content)`));
