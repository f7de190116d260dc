import { memoryStorage } from '../../dev/memoryStorage';
import { retryUntilSuccess } from '../../scripts/polling';
import { browserStorage } from '../../scripts/preview/browserStorage';
import { openRecordStore } from '../../src/core/storage/recordStore';
import { clockControls } from './phoneClock';

const CONTROLS = 'button, a, [role=button], [role=switch], [role=radio], [role=checkbox], [role=tab]';

// Runs in the page: the innermost element on show, in the top popup if one is open, with this label or text.
const find = (selector, source, flags) => {
    const pattern = new RegExp(source, flags);
    const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.getElementById('app');
    const namesOf = element => [element.ariaLabel, element.innerText, element.innerText?.split('\n')[0]];
    const matches = [...(scope?.querySelectorAll(selector) ?? [])].filter(
        element =>
            element.checkVisibility() &&
            !element.closest('[aria-hidden=true]') &&
            namesOf(element).some(name => name && pattern.test(name)),
    );
    return matches.find(match => !matches.some(other => other !== match && match.contains(other)));
};

// Runs in the page: does what a user would about a toast that lies over the control they want.
const uncover = control => {
    control.scrollIntoView({ block: 'nearest' });
    const { x, y, width, height } = control.getBoundingClientRect();
    const dismiss = document.querySelector('[aria-label=Dismiss]');
    if (
        dismiss !== control &&
        dismiss?.parentElement.contains(document.elementFromPoint(x + width / 2, y + height / 2))
    ) {
        dismiss.click();
    }
};

const patternOf = name =>
    typeof name === 'string' ? [`^${name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}$`, ''] : [name.source, name.flags];

/** A name is a whole label, text or first line, or a RegExp. */
export const driverFor = (page, origin) => {
    const waitFor = (selector, name, timeout = 30_000) =>
        page.waitForFunction(find, { polling: 30, timeout }, selector, ...patternOf(name)).catch(async () => {
            throw new Error(
                `"${name}" did not appear. On screen:\n${await page.evaluate(() => document.body.innerText)}`,
            );
        });
    const shows = async name => (await page.evaluateHandle(find, '*', ...patternOf(name))).asElement() !== null;
    const storage = browserStorage(page);
    const reach = async name => {
        const control = await waitFor(`:is(${CONTROLS}):not([aria-disabled=true])`, name);
        await control.evaluate(uncover);
        return control;
    };

    return {
        page,
        storage,
        shows,
        ...clockControls(page),
        see: (name, timeout) => waitFor('*', name, timeout),
        seeGone: name => retryUntilSuccess(async () => expect([name, await shows(name)]).toEqual([name, false])),
        seeChecked: (name, checked = true) => waitFor(`[aria-checked=${checked}]`, name),
        seeDisabled: name => waitFor('[aria-disabled=true]', name),
        /** Waits until the control is enabled, then clicks it with the mouse. */
        tap: async name => (await reach(name)).click(),
        /** The second tap lands in the same place once `landmark` shows, on whatever is there by then. */
        doubleTap: async (name, landmark) => {
            const { x, y } = await (await reach(name)).clickablePoint();
            await page.mouse.click(x, y);
            await waitFor('*', landmark);
            await page.mouse.down({ clickCount: 2 });
            await page.mouse.up({ clickCount: 2 });
        },
        /** Replaces a field's text, as pasting does. Dates are YYYY-MM-DD and times HH:MM. */
        fill: async (label, text) =>
            (await waitFor('input, textarea', label)).evaluate((field, value) => {
                field.focus();
                Reflect.set(Object.getPrototypeOf(field), 'value', value, field);
                field.dispatchEvent(new Event('input', { bubbles: true }));
            }, text),
        /** Presses a preview control, such as "Storage: full", first filling in its text if it has any. */
        control: async (label, text) =>
            (await page.waitForSelector(`[data-control="${label}"]`)).evaluate((button, value) => {
                if (value !== undefined) {
                    button.form.querySelector('input').value = value;
                }
                button.click();
            }, text),
        /** A stand-in's state. */
        knob: name => page.evaluate(key => JSON.parse(localStorage.getItem(key)), `preview/${name}`),
        /** The records of a type as they are on disk, deleted ones included. */
        stored: async type => {
            const copy = new Map(Object.entries(await storage.getMany(await storage.getAllKeys())));
            return (await openRecordStore(memoryStorage(copy))).all(type);
        },
        /** Kills the app and starts it again, from a link if one is given. */
        restart: link => page.goto(`${origin}/phone.html${link ? `?${new URLSearchParams({ link })}` : ''}`),
    };
};
