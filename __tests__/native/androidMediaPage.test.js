import { readFileSync } from 'node:fs';
import puppeteer from 'puppeteer-core';
import { fromRoot } from '../../scripts/paths';
import { waitUntil } from '../../scripts/polling';
import { sealedChromium } from '../../scripts/web/chromium';
import { mediaPage, playbackScript } from '../../src/services/media/mediaPage';

// Android's WebView is Chromium. A background tab stands in for a stopped activity: both hide the document.
const MEDIA_FILES = { audio: 'sound-stoic.mp3', video: 'stoic-bay.mp4' };
// The page makes no requests, so no server is needed.
const NO_SERVER_PORT = 0;

let browser, page, otherTab;

beforeAll(async () => {
    const options = sealedChromium(NO_SERVER_PORT);
    browser = await puppeteer.launch({
        ...options,
        args: [...options.args, '--autoplay-policy=no-user-gesture-required'],
    });
    otherTab = await browser.newPage();
});
beforeEach(async () => {
    page = await browser.newPage();
});
afterEach(() => page.close());
afterAll(() => browser?.close());

const loadMedia = kind =>
    page.setContent(mediaPage(kind, readFileSync(fromRoot('src/assets/content/media', MEDIA_FILES[kind]), 'base64')));
const setPlaying = playing => page.evaluate(playbackScript(playing));
const isPaused = () => page.evaluate('media.paused');

const startPlayback = async kind => {
    await loadMedia(kind);
    await setPlaying(true);
    await waitUntil(() => page.evaluate('media.currentTime > 0'));
};

/** Resolves after the media page has handled the resulting `visibilitychange` event. */
const activateTab = async tab => {
    await page.evaluate('window.hasChanged = false; document.onvisibilitychange = () => (window.hasChanged = true);');
    await tab.bringToFront();
    await waitUntil(() => page.evaluate('window.hasChanged'));
};

test.each(['audio', 'video'])('%s pauses on request', async kind => {
    await startPlayback(kind);
    await setPlaying(false);
    expect(await isPaused()).toBe(true);
});

test('audio pauses when the page is hidden, without a request from the app', async () => {
    await startPlayback('audio');
    await activateTab(otherTab);
    expect(await isPaused()).toBe(true);
});

test('audio does not start while the page is hidden', async () => {
    await loadMedia('audio');
    await activateTab(otherTab);
    await setPlaying(true);
    expect(await isPaused()).toBe(true);
});

test('audio resumes when the page is visible again', async () => {
    await startPlayback('audio');
    await activateTab(otherTab);
    await activateTab(page);
    expect(await isPaused()).toBe(false);
});

test('audio that the app paused stays paused when the page is visible again', async () => {
    await startPlayback('audio');
    await setPlaying(false);
    await activateTab(otherTab);
    await activateTab(page);
    expect(await isPaused()).toBe(true);
});
