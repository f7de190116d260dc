import { build } from 'vite';
import { fromRoot } from '../paths';
import { previewConfig } from './config';
import { PREVIEW_FOLDER } from './site';

const pages = ['index.html', 'phone.html'].map(page => fromRoot('dev/preview', page));

void build(
    previewConfig('production', {
        build: {
            outDir: PREVIEW_FOLDER,
            emptyOutDir: true,
            chunkSizeWarningLimit: 4000,
            rolldownOptions: { input: pages },
        },
    }),
).then(() => console.log(`The preview is in ${PREVIEW_FOLDER}`));
