import { mergeConfig, type InlineConfig } from 'vite';
import { fromRoot } from '../paths';
import { reactNativeWebConfig } from '../web/viteConfig';

export const previewConfig = (mode: 'development' | 'production', extra: InlineConfig): InlineConfig =>
    mergeConfig(reactNativeWebConfig(mode), { root: fromRoot('dev/preview'), base: './', ...extra });
