import { readFileSync } from 'node:fs';
import { build as esbuild } from 'esbuild';
import type { InlineConfig, Rolldown } from 'vite';
import { pageFile } from '../../extension/files';
import fontSources from '../../src/assets/fonts.json';
import { fromRoot } from '../paths';
import { reactNativeWebConfig } from '../web/viteConfig';
import { fontFile, modulePageHtml, playerPageHtml } from './pageHtml';

/** Contents by path inside the extension. */
export type Files = Record<string, string | Uint8Array>;

/** A background or content script, as one classic script. */
export const bundleScript = async (entry: string): Promise<string> => {
    const { outputFiles } = await esbuild({
        entryPoints: [fromRoot(entry)],
        bundle: true,
        minify: true,
        format: 'iife',
        target: 'es2022',
        write: false,
    });
    return outputFiles.map(file => file.text).join('');
};

const buildPageScripts = async (entries: string[], format: 'es' | 'iife'): Promise<Files> => {
    const vite = await import('vite');
    const config = vite.mergeConfig(reactNativeWebConfig('production'), {
        root: fromRoot(),
        publicDir: false,
        build: {
            write: false,
            chunkSizeWarningLimit: 1000,
            modulePreload: false,
            rolldownOptions: {
                input: entries.map(entry => fromRoot(`extension/pages/${entry}.tsx`)),
                // Vite drops an entry's exports by default. The interruption page imports `mountMessage`.
                preserveEntrySignatures: 'exports-only',
                output: {
                    format,
                    entryFileNames: 'pages/[name].js',
                    chunkFileNames: 'pages/shared-[hash].js',
                    // A browser reads and hashes an ASCII script in half the bytes.
                    minify: { compress: true, mangle: true, codegen: { removeWhitespace: true, asciiOnly: true } },
                },
            },
        },
    } satisfies InlineConfig);
    const { output } = (await vite.build(config)) as Rolldown.RolldownOutput;
    return Object.fromEntries(output.map(file => [file.fileName, file.type === 'chunk' ? file.code : file.source]));
};

/** The pages with their scripts, media and fonts. They are the same in every build. */
export const bundlePages = async (): Promise<Files> => ({
    // One classic script starts sooner than a chain of modules.
    ...(await buildPageScripts(['interruption'], 'iife')),
    [pageFile('interruption')]: playerPageHtml(),
    [pageFile('panic')]: playerPageHtml(),

    ...(await buildPageScripts(['firstRun', 'popup', 'message'], 'es')),
    [pageFile('firstRun')]: modulePageHtml('firstRun'),
    [pageFile('popup')]: modulePageHtml('popup'),

    ...Object.fromEntries(
        Object.entries(fontSources).map(([family, source]) => [
            fontFile(family),
            readFileSync(require.resolve(source)),
        ]),
    ),
});
