import axe from 'axe-core';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { retryUntilSuccess } from '../../scripts/polling';

// Runs in the page: controls too small for a thumb, and text that leaves the screen or its box.
const layoutFaults = () =>
    [...document.querySelectorAll('#app *, [aria-modal=true] *')]
        .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
        .flatMap(element => {
            const { width, height, left, right } = element.getBoundingClientRect();
            const name = element.ariaLabel ?? element.textContent;
            if (element.matches('button, a, input, [role=button], [role=switch], [role=radio], [role=checkbox]')) {
                return Math.min(width, height) < 43.5 ? [`small target: ${name}`] : [];
            }
            const spills = left < -1 || right > window.innerWidth + 1 || element.scrollWidth > element.clientWidth + 1;
            return element.dir === 'auto' && spills ? [`clipped: ${name}`] : [];
        });

// Runs in the page: style combinations that CSS lays out correctly and Yoga, the native layout engine, does not.
const findYogaConflicts = () =>
    [...document.querySelectorAll('#app div, #app button, [aria-modal=true] *')].flatMap(element => {
        const style = getComputedStyle(element);
        const parentStyle = getComputedStyle(element.parentElement);
        const hasParentInset = parentStyle.paddingInline !== '0px' || parentStyle.borderInlineWidth !== '0px';
        if (style.minWidth.endsWith('%') && parentStyle.flexWrap === 'wrap' && hasParentInset) {
            return [`percentage minWidth in a wrapping row with padding or a border: ${element.textContent}`];
        }
        if (!style.aspectRatio.startsWith('auto') && style.maxWidth !== 'none') {
            return [`aspectRatio with maxWidth: ${element.textContent}`];
        }
        return [];
    });

// react-native-web ignores the system's text size, so this enlarges each text as a phone would. Tab labels stay put.
const LARGE_TEXT = 'div[dir=auto]:not([role=tablist] *) { zoom: 2 } :is(h1, h2)[dir=auto] { zoom: 1.4 }';

/** With SCREENSHOTS set to a folder, each audited screen is saved there. */
const photograph = async (page, name) => {
    if (process.env.SCREENSHOTS) {
        mkdirSync(process.env.SCREENSHOTS, { recursive: true });
        await page.screenshot({ path: path.join(process.env.SCREENSHOTS, `${name}.png`) });
    }
};

/** Resolves after the app has rendered at the new size. `setViewport` alone resolves before the resize event fires. */
const resizeViewport = async (page, viewport) => {
    await page.setViewport(viewport);
    await page.waitForFunction(height => window.innerHeight === height, {}, viewport.height);
    await page.evaluate(async () => {
        await new Promise(resolve => requestAnimationFrame(resolve));
        await new Promise(resolve => requestIdleCallback(resolve, { timeout: 2000 }));
    });
};

/** Checks the screen on show with axe, then its layout on a small phone at 200% text. */
export const expectFinished = async ({ page }, name) => {
    await page.evaluate(() => document.fonts.ready);
    await photograph(page, name);
    if (!(await page.evaluate(() => 'axe' in window))) {
        await page.evaluate(axe.source);
    }
    const serious = await page.evaluate(async () =>
        (await window.axe.run({ resultTypes: ['violations'] })).violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(-120)}`)),
    );
    expect({ name, serious }).toEqual({ name, serious: [] });
    expect({ name, conflicts: await page.evaluate(findYogaConflicts) }).toEqual({ name, conflicts: [] });

    // Lists take a moment to measure themselves again.
    const expectTidy = () =>
        retryUntilSuccess(
            async () => expect({ name, faults: await page.evaluate(layoutFaults) }).toEqual({ name, faults: [] }),
            10_000,
        );
    await expectTidy();
    const viewport = page.viewport();
    await resizeViewport(page, { width: 320, height: 568 });
    const style = await page.addStyleTag({ content: LARGE_TEXT });
    await expectTidy().finally(() => photograph(page, `${name}-large`));
    await style.evaluate(tag => tag.remove());
    await resizeViewport(page, viewport);
};
