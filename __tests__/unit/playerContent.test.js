import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { fromRoot } from '../../scripts/paths';
import { LOOKS } from '../../src/components/player/looks';
import { CONTENT_STYLES, TUNING_RANGES } from '../../src/core/records/vocabulary';
import { dayPalette, nightPalette } from '../../src/theme/palettes';
import { CATALOGUE, SOUNDS } from '../support/bundledContent';

const MEDIA_FOLDER = fromRoot('src/assets/content/media');
const files = readdirSync(MEDIA_FOLDER);

const repeated = values => values.filter((value, index) => values.indexOf(value) !== index);

const luminance = hex =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
        const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
        return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
    }, 0);

const contrast = (...colors) => {
    const levels = colors.map(color => luminance(color) + 0.05);
    return Math.max(...levels) / Math.min(...levels);
};

describe.each(CONTENT_STYLES)('%s', style => {
    const items = CATALOGUE.filter(item => item.style === style);
    const countOf = type => items.filter(item => item.type === type).length;

    test('has 50 items or more, with videos, and enough texts to replace a whole play', () => {
        expect(items.length).toBeGreaterThanOrEqual(50);
        expect(countOf('video')).toBeGreaterThanOrEqual(3);
        expect(countOf('text')).toBeGreaterThanOrEqual(TUNING_RANGES.itemCount.max);
    });

    test.each([
        ['dark', nightPalette],
        ['light', dayPalette],
    ])('keeps text at a contrast of 4.5 in the %s theme', (scheme, palette) => {
        const { ground, ornament, accent } = LOOKS[style][scheme];
        for (const ink of [palette.text, palette.muted, palette.blue, accent]) {
            expect(Math.min(contrast(ink, ground), contrast(ink, ornament))).toBeGreaterThanOrEqual(4.5);
        }
    });
});

test('every item has an id and a body of its own', () => {
    expect(repeated(CATALOGUE.map(item => item.id))).toEqual([]);
    expect(repeated(['', ...CATALOGUE.map(item => item.body)])).toEqual([]);
});

test('every stoic passage cites its work and section', () => {
    const citation =
        /^(Marcus Aurelius, Meditations \d+\.|Epictetus, (Handbook |Discourses \d\.)|Seneca, Letters \d+\.)\d+$/;
    expect(CATALOGUE.filter(item => item.style === 'stoic' && !citation.test(item.attribution))).toEqual([]);
});

test('the media folder holds exactly the files in use, in under 5 MB', () => {
    const used = [...CATALOGUE.flatMap(item => item.mediaAsset ?? []), ...CONTENT_STYLES.map(style => SOUNDS[style])];
    expect(used.map(asset => path.basename(asset)).sort()).toEqual([...files].sort());
    expect(files.reduce((bytes, file) => bytes + statSync(path.join(MEDIA_FOLDER, file)).size, 0)).toBeLessThan(5e6);
});

test('file names stay distinct as Android resources, which lose their hyphens and extensions', () => {
    expect(repeated(files.map(file => path.parse(file).name.replaceAll('-', '')))).toEqual([]);
});
