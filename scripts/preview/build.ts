import { fromRoot } from '../paths';
import { runCommand } from '../runCommand';
import { previewConfig } from './config';
import { PREVIEW_FOLDER } from './site';

const input = ['index.html', 'phone.html'].map(page => fromRoot('dev/preview', page));

void runCommand(async () => {
    // Vite pastes some of its own functions into the bundle, so it must be loaded as it is, not rewritten by tsx.
    const vite = await import('vite');
    const build = {
        outDir: PREVIEW_FOLDER,
        emptyOutDir: true,
        chunkSizeWarningLimit: 4000,
        rolldownOptions: { input },
    };
    await vite.build(previewConfig('production', { build }));
    console.log(`The preview is in ${PREVIEW_FOLDER}`);
});
