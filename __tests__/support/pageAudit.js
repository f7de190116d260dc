import axe from 'axe-core';
import path from 'node:path';
import { BROWSER } from './extensionBuild';
import { waitForText } from './extensionPage';

const VIOLATIONS = `axe.run({ resultTypes: ['violations'] }).then(({ violations }) =>
    violations.flatMap(({ id, nodes }) => nodes.map(node => id + ': ' + node.failureSummary + node.html.slice(-100))).join('\\n'))`;

const REDRAWN =
    'document.fonts.ready.then(() => new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done))))';

// Firefox's driver cannot switch the colour scheme.
const SCHEMES = BROWSER === 'firefox' ? [null] : ['dark', 'light'];

/** Waits for the text, then checks the extension's page with axe. With SCREENSHOTS set, it is saved there as `name`. */
export const expectShown = async (page, text, name) => {
    await page.bringToFront();
    await waitForText(page, text);
    if (!(await page.evaluate(`'axe' in window`))) {
        await page.evaluate(axe.source);
    }
    for (const value of SCHEMES) {
        if (value) {
            await page.emulateMediaFeatures([{ name: 'prefers-color-scheme', value }]);
            await page.evaluate(REDRAWN);
        }
        if (value && process.env.SCREENSHOTS) {
            const main = await page.$('main');
            await main.screenshot({ path: path.join(process.env.SCREENSHOTS, `${name}-${value}.png`) });
        }
        expect(await page.evaluate(VIOLATIONS)).toBe('');
    }
};
