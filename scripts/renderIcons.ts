import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import puppeteer from 'puppeteer-core';
import { fromRoot } from './paths';
import { runCommand } from './runCommand';
import { sealedChromium } from './web/chromium';

// Android needs no bitmap: its launcher icon is the vector in android/app/src/main/res/drawable.
const ICONS = [
    ...[16, 32, 48, 128].map(size => ({ file: `src/assets/icons/icon-${size}.png`, size, rounded: true })),
    // iOS rounds the corners itself, and the App Store refuses an alpha channel.
    { file: 'ios/Ebbline/Images.xcassets/AppIcon.appiconset/icon-1024.png', size: 1024, rounded: false },
];

const main = async () => {
    const mark = readFileSync(fromRoot('src/assets/icon.svg'), 'utf8');
    const browser = await puppeteer.launch(sealedChromium(0));
    try {
        const page = await browser.newPage();
        for (const { file, size, rounded } of ICONS) {
            await page.setViewport({ width: size, height: size });
            await page.setContent(
                `<style>body { margin: 0 } svg { display: block; border-radius: ${rounded ? 22 : 0}% }</style>${mark}`,
            );
            mkdirSync(path.dirname(fromRoot(file)), { recursive: true });
            writeFileSync(fromRoot(file), await page.screenshot({ omitBackground: rounded }));
            console.log(file);
        }
    } finally {
        await browser.close();
    }
};

void runCommand(main);
