import type { InlineConfig } from 'vite';

// Libraries keep their own browser builds in `.web.js` files. The project has no such twins.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** What the preview and the extension both need to draw React Native components in a browser. */
export const reactNativeWebConfig = (mode: 'development' | 'production'): InlineConfig => ({
    configFile: false,
    mode,
    logLevel: 'warn',
    define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    build: { assetsInlineLimit: 0, rolldownOptions: { checks: { moduleLevelDirective: false } } },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
});
