import type { MediaAsset } from '../../core/player/content';
import type { ContentStyle } from '../../core/records/vocabulary';
import ick from './media/sound-ick.mp3';
import memes from './media/sound-memes.mp3';
import stoic from './media/sound-stoic.mp3';

export const SOUNDS: Record<ContentStyle, MediaAsset> = { ick, memes, stoic };
