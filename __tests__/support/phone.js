import puppeteer from 'puppeteer-core';
import { ACTIVE_PRO } from '../../dev/seed/activePro';
import { seededRandom } from '../../dev/seed/seededRandom';
import { install } from '../../scripts/preview/install';
import { serveBuiltPreview } from '../../scripts/preview/site';
import { sealedChromium } from '../../scripts/web/chromium';
import { installClock } from './phoneClock';
import { driverFor } from './phoneDriver';

const DRAWS = Array.from({ length: 1000 }, seededRandom(20260615));

const fixChance = page =>
    page.evaluateOnNewDocument(draws => {
        let next = 0;
        Math.random = () => draws[next++ % draws.length];
    }, DRAWS);

const fixLocale = async page =>
    (await page.createCDPSession()).send('Emulation.setLocaleOverride', { locale: 'en-US' });

/**
 * Call once in a test file. Gives `openPhone`, which starts the built preview in a browser profile of its own.
 * Beside what `install` takes: `pro`, `link`, `now`, `timezone`, `width` and `height`.
 */
export const setUpPhones = () => {
    let site;
    let browser;
    const contexts = [];
    const crashes = [];

    beforeAll(async () => {
        site = await serveBuiltPreview();
        browser = await puppeteer.launch(sealedChromium(site.port));
    });
    afterEach(async () => {
        await Promise.all(contexts.splice(0).map(context => context.close()));
        expect(crashes.splice(0)).toEqual([]);
    });
    afterAll(async () => {
        await browser?.close();
        site?.close();
    });

    return async ({ pro, link, now, timezone = 'UTC', width = 390, height = 844, ...contents } = {}) => {
        const context = await browser.createBrowserContext();
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', error => crashes.push(error.message));
        await Promise.all([
            page.setViewport({ width, height }),
            page.emulateTimezone(timezone),
            installClock(page, now),
            fixChance(page),
            fixLocale(page),
        ]);
        await install(page, site.origin, {
            ...contents,
            documents: { ...(pro && { entitlement: ACTIVE_PRO }), ...contents.documents },
        });
        const phone = driverFor(page, site.origin);
        await phone.restart(link);
        return phone;
    };
};
