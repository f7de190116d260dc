import { readFileSync } from 'node:fs';
import type { PageName } from '../../extension/files';
import fontSources from '../../src/assets/fonts.json';
import { common } from '../../src/constants/copy/common';
import { dayPalette, nightPalette, type Palette } from '../../src/theme/palettes';
import { fromRoot } from '../paths';

export const fontFile = (family: string): string => `fonts/${family}.ttf`;

const colours = (scheme: string, { background, text }: Palette) =>
    `html{color-scheme:${scheme};background:${background};color:${text}}`;

const STYLE = [
    ...Object.keys(fontSources).map(family => `@font-face{font-family:"${family}";src:url(/${fontFile(family)})}`),
    colours('dark', nightPalette),
    `@media(prefers-color-scheme:light){${colours('light', dayPalette)}}`,
    'html,body,#root{height:100%;margin:0}#root{display:flex;flex-direction:column}',
    '#first{margin:auto;text-align:center;font:600 24px system-ui}#first svg{display:block;width:96px;margin:0 auto 16px;border-radius:22px}',
].join('');

const firstFrame = (): string =>
    `<div id="first">${readFileSync(fromRoot('src/assets/icon.svg'), 'utf8')}${common.tagline}</div>`;

const pageHtml = (root: string, script: string): string => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${common.appName}</title>
<style>${STYLE}</style>
</head>
<body>
<div id="root">${root}</div>
${script}
</body>
</html>
`;

export const modulePageHtml = (page: PageName): string =>
    pageHtml('', `<script type="module" src="/pages/${page}.js"></script>`);

/** Holds its first frame, which waits for no script, font or other file. */
export const playerPageHtml = (): string =>
    pageHtml(firstFrame(), '<script async src="/pages/interruption.js"></script>');
