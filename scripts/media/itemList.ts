import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { fromRoot } from '../paths';
import { fileOf, type StyledScene } from './scene';

export type DescribedScene = StyledScene & { body: string };

const LIST_FILE = fromRoot('src/assets/content/mediaItems.ts');

const variableOf = ({ id }: StyledScene): string => id.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());

const entryOf = (scene: DescribedScene): string => {
    const { id, style, seconds, body, attribution } = scene;
    const fields = JSON.stringify({ id, style, type: seconds ? 'video' : 'image', body, attribution });
    return `${fields.slice(0, -1)}, mediaAsset: ${variableOf(scene)} }`;
};

/** Metro and Vite bundle only files that are imported by name, so the list is written out as source. */
export const writeItemList = async (scenes: DescribedScene[]): Promise<void> => {
    const source = `// Written by \`npm run media:render\` from scripts/media/scenes. Edit those instead.
        import type { MediaItem } from '../../core/player/content';
        ${scenes.map(scene => `import ${variableOf(scene)} from './media/${fileOf(scene)}';`).join('\n')}

        export const MEDIA_ITEMS: MediaItem[] = [${scenes.map(entryOf).join()}];`;
    await writeFile(LIST_FILE, await format(source, { ...(await resolveConfig(LIST_FILE)), filepath: LIST_FILE }));
};
