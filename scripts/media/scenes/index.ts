import type { ContentStyle } from '../../../src/core/records/vocabulary';
import type { Scene, StyledScene } from '../scene';
import { ickPictures } from './ickPictures';
import { ickVideos } from './ickVideos';
import { memeScreens } from './memeScreens';
import { memeStories } from './memeStories';
import { memeVideos } from './memeVideos';
import { stoicVideos } from './stoicVideos';

const styled = (style: ContentStyle, scenes: Scene[]): StyledScene[] =>
    scenes.map(scene => ({ ...scene, style, id: `${style}-${scene.id}` }));

export const SCENES = [
    ...styled('memes', [...memeScreens, ...memeStories, ...memeVideos]),
    ...styled('ick', [...ickPictures, ...ickVideos]),
    ...styled('stoic', stoicVideos),
];
