import { readdirSync, rmSync } from 'node:fs';
import puppeteer from 'puppeteer-core';
import which from 'which';
import { CONTENT_STYLES, type ContentStyle } from '../../src/core/records/vocabulary';
import { fromRoot } from '../paths';
import { runCommand } from '../runCommand';
import { sealedChromium } from '../web/chromium';
import { encodeSound } from './encode';
import { writeItemList, type DescribedScene } from './itemList';
import { fileOf } from './scene';
import { SCENES } from './scenes';
import { composeSound } from './sounds';
import { prepareStudio, shootScene, stageScene } from './studio';

/** Scenes hold all that they draw, so no host needs to answer. */
const NO_SERVER = 0;

const filters = process.argv.slice(2);
const isWanted = (file: string): boolean => filters.length === 0 || filters.some(filter => file.includes(filter));
const inMedia = (file = ''): string => fromRoot('src/assets/content/media', file);
const soundFileOf = (style: ContentStyle): string => `sound-${style}.mp3`;

const renderScenes = async (): Promise<void> => {
    const browser = await puppeteer.launch(sealedChromium(NO_SERVER));
    try {
        const page = await browser.newPage();
        await prepareStudio(page);
        const described: DescribedScene[] = [];
        for (const scene of SCENES) {
            described.push({ ...scene, body: await stageScene(page, scene) });
            if (isWanted(fileOf(scene))) {
                await shootScene(page, scene, inMedia(fileOf(scene)));
                console.log(fileOf(scene));
            }
        }
        await writeItemList(described);
    } finally {
        await browser.close();
    }
};

const renderSounds = (): void => {
    for (const style of CONTENT_STYLES.filter(each => isWanted(soundFileOf(each)))) {
        encodeSound(composeSound[style](), inMedia(soundFileOf(style)));
        console.log(soundFileOf(style));
    }
};

const removeLeftovers = (): void => {
    const current = new Set([...SCENES.map(fileOf), ...CONTENT_STYLES.map(soundFileOf)]);
    readdirSync(inMedia())
        .filter(file => !current.has(file))
        .forEach(file => rmSync(inMedia(file)));
};

const main = async (): Promise<void> => {
    if (!which.sync('ffmpeg', { nothrow: true })) {
        throw new Error('ffmpeg was not found: install it to render media.');
    }
    await renderScenes();
    renderSounds();
    removeLeftovers();
};

runCommand(main);
