import { readFileSync } from 'node:fs';
import type { Page } from 'puppeteer-core';
import fontFiles from '../../src/assets/fonts.json';
import { SECOND } from '../../src/core/days/units';
import { fromRoot } from '../paths';
import { FRAME_RATE, encodePicture, encodeVideo } from './encode';
import type { Scene } from './scene';

const PICTURE_SIDE = 1000;
const VIDEO_SIDE = 720;

export const prepareStudio = async (page: Page): Promise<void> => {
    const faces = Object.entries(fontFiles).map(
        ([family, file]) =>
            `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${readFileSync(require.resolve(file), 'base64')}); }`,
    );
    await page.setContent(`<!doctype html><style>${faces.join('')}</style>`);
    await page.addStyleTag({ path: fromRoot('scripts/media/formats.css') });
    await page.evaluate(() => Promise.all([...document.fonts].map(face => face.load())));
};

/** Puts the scene on the page, and returns its description followed by its words in reading order. */
export const stageScene = async (page: Page, scene: Scene): Promise<string> => {
    const words = await page.evaluate(markup => {
        document.body.innerHTML = markup;
        const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
        const found: string[] = [];
        while (walker.nextNode()) {
            const { parentElement, textContent } = walker.currentNode;
            found.push([parentElement?.dataset.speaker, textContent].filter(Boolean).join(': '));
        }
        return found.filter(text => text.trim());
    }, scene.markup);
    return [scene.shows, ...words].map(sentence => (/[.?]$/.test(sentence) ? sentence : `${sentence}.`)).join(' ');
};

const film = async (page: Page, seconds: number): Promise<Uint8Array[]> => {
    await page.$$eval(
        '[data-motion]',
        (elements, duration) =>
            elements.forEach(element =>
                element.animate(JSON.parse(element.getAttribute('data-motion')!), duration).pause(),
            ),
        seconds * SECOND,
    );
    const frames: Uint8Array[] = [];
    for (let frame = 0; frame < seconds * FRAME_RATE; frame++) {
        await page.evaluate(
            time => {
                for (const animation of document.getAnimations()) {
                    animation.currentTime = time;
                }
            },
            (frame * SECOND) / FRAME_RATE,
        );
        frames.push(await page.screenshot({ optimizeForSpeed: true }));
    }
    return frames;
};

/** Saves the scene that is on the page. */
export const shootScene = async (page: Page, { seconds }: Scene, file: string): Promise<void> => {
    const side = seconds ? VIDEO_SIDE : PICTURE_SIDE;
    await page.setViewport({ width: side, height: side });
    if (seconds) {
        encodeVideo(await film(page, seconds), file);
    } else {
        encodePicture(await page.screenshot({ optimizeForSpeed: true }), file);
    }
};
