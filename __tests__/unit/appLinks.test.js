import fc from 'fast-check';
import { readAppLink } from '../../src/core/appLinks';

const widget = { kind: 'panic', source: 'widget' };
const panic = { kind: 'panic', source: 'panic_app' };
const interrupt = { kind: 'interrupt' };

test.each([
    ['ebbline://panic?source=widget', widget],
    ['EBBLINE://Panic/?x=1&source=widget#top', widget],
    ['ebbline://panic', panic],
    ['ebbline://panic?source=desktop_ext&%E0%A4', panic],
    ['ebbline://interrupt?url=https://adult.example', interrupt],
    ['ebbline://panic.example', null],
    ['ebbline://Browser?url=https://adult.example', null],
    ['https://adult.example/ebbline://panic', null],
    [null, null],
])('%s', (url, expected) => {
    expect(readAppLink(url)).toEqual(expected);
});

test('nothing that a link says reaches the app', () => {
    const start = fc.constantFrom('', 'ebbline://', 'ebbline://panic?source=', 'ebbline://interrupt?');
    fc.assert(
        fc.property(start, fc.string({ unit: 'binary' }), (head, rest) => {
            expect([widget, panic, interrupt, null]).toContainEqual(readAppLink(head + rest));
        }),
        { seed: 3, numRuns: 300 },
    );
});
