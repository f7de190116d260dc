import type { Media } from '../types/media';
import { createRequiredContext } from './createRequiredContext';

export const [MediaContext, useMedia] = createRequiredContext<Media>('Media');
