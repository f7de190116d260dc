import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import app from '../../app.json';
import { fromRoot } from '../../scripts/paths';
import fonts from '../../src/assets/fonts.json';
import { dayPalette, nightPalette } from '../../src/theme/palettes';
import { APP_SOURCES, kotlinFiles, TEST_SOURCES, tool } from '../support/kotlin';

const RES = fromRoot('android/app/src/main/res');

const read = (...segments) => readFileSync(fromRoot(...segments), 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(match => match.slice(1).join('/'));
const distinct = values => [...new Set(values)].sort();

const elementsOf = (xml, tag = '*') => {
    const errorHandler = (_level, message) => {
        throw new Error(message);
    };
    return Array.from(new DOMParser({ errorHandler }).parseFromString(xml, 'text/xml').getElementsByTagName(tag));
};

const manifest = read('android/app/src/main/AndroidManifest.xml');
const gradle = read('android/app/build.gradle');
const sources = kotlinFiles(APP_SOURCES).map(file => {
    const text = read(file);
    return { file: path.relative(APP_SOURCES, file), text, inPackage: /^package (\S+)/.exec(text)[1] };
});
const allKotlin = sources.map(({ text }) => text).join('\n');
const resources = readdirSync(RES).flatMap(folder =>
    readdirSync(path.join(RES, folder)).map(file => ({
        type: folder.split('-')[0],
        name: path.parse(file).name,
        xml: read(RES, folder, file),
    })),
);

const qualifiedNames = pattern =>
    sources.flatMap(({ text, inPackage }) => captures(text, pattern).map(name => `${inPackage}.${name}`));

test('ktlint finds nothing', () => {
    const args = [
        '--editorconfig=android/.editorconfig',
        '--relative',
        ...[APP_SOURCES, TEST_SOURCES].flatMap(kotlinFiles),
    ];
    const { status, stdout } = spawnSync(tool('ktlint'), args, { cwd: fromRoot(), encoding: 'utf8' });
    expect({ status, stdout }).toEqual({ status: 0, stdout: '' });
});

test('the manifest names every component, and only those', () => {
    const bases = 'Application|Activity|ReactActivity|\\w+Service|BroadcastReceiver|AppWidgetProvider';
    const declared = elementsOf(manifest)
        .map(element => element.getAttribute('android:name'))
        .filter(name => name.startsWith('.'))
        .map(name => `app.ebbline${name}`);

    expect(distinct(declared)).toEqual(
        distinct(qualifiedNames(new RegExp(`^class (\\w+) :\\s+(?:${bases})\\(`, 'gm'))),
    );
    expect(declared).toContain(/targetClass="(.+)"/.exec(read(RES, 'xml/shortcuts.xml'))[1]);
});

test('every resource that is named exists, and every one that exists is used', () => {
    const defined = resources.flatMap(({ type, name, xml }) => {
        const entries = elementsOf(xml).filter(element => element.parentNode.tagName === 'resources');
        return type === 'values'
            ? entries.map(entry => `${entry.tagName}/${entry.getAttribute('name')}`)
            : [`${type}/${name}`, ...captures(xml, /@\+(id)\/(\w+)/g)];
    });
    const named = [
        ...captures([manifest, ...resources.map(({ xml }) => xml)].join(), /@(\w+)\/([\w.]+)/g),
        ...captures(allKotlin, /(?<!android\.)\bR\.(\w+)\.(\w+)/g),
        `drawable/${/smallIcon: '(\w+)'/.exec(read('src/services/device/notifications.ts'))[1]}`,
    ];
    const fromAppCompat = name => name.includes('/abc_');

    expect(distinct(named.filter(name => !fromAppCompat(name)))).toEqual(distinct(defined));
});

test.each(resources.filter(({ type }) => type === 'layout'))(
    'the widget layout $name has every view that the code fills, and only kinds that a launcher can draw',
    ({ xml }) => {
        expect(distinct(captures(xml, /id\/(\w+)/g))).toEqual(distinct(captures(allKotlin, /R\.id\.(\w+)/g)));
        for (const { tagName } of elementsOf(xml)) {
            expect(['FrameLayout', 'LinearLayout', 'ImageView', 'TextView']).toContain(tagName);
        }
    },
);

test('every Kotlin file is in its package, and every import of our own exists', () => {
    const declared = qualifiedNames(/^(?:\w+ )*?(?:class|object|(?:fun )?interface|fun|val) (?:\w+\.)?(\w+)/gm);
    const generated = /^app\.ebbline\.(R$|specs\.)/;
    const imported = captures(allKotlin, /^import (app\.ebbline[a-z.]*\.\w+)/gm);

    expect(imported.filter(name => !generated.test(name) && !declared.includes(name))).toEqual([]);
    for (const { file, inPackage } of sources) {
        expect(path.join(...inPackage.split('.'))).toBe(path.join('app/ebbline', path.dirname(file)));
    }
});

test('Gradle names only files that exist, and fills what the manifest leaves open', () => {
    const files = [
        ...captures(read('android/settings.gradle') + read('android/build.gradle'), /\.\.\/(node_modules\/[^"]+)/g),
        ...captures(gradle, /(?:file\(|apply from: )"([^"]+)"/g).map(file => `android/app/${file}`),
        ...Object.values(fonts).map(file => `node_modules/${file}`),
    ];
    expect(files.filter(file => !existsSync(fromRoot(file)))).toEqual([]);

    const fromReactNative = 'usesCleartextTraffic';
    expect(distinct(captures(manifest, /\$\{(\w+)}/g))).toEqual(
        distinct([fromReactNative, ...captures(gradle, /manifestPlaceholders\["(\w+)"]/g)]),
    );
});

test.each([
    ['debug', 'dev/phone/index'],
    ['release', 'index'],
])('a %s build starts the app from %s', (buildType, entry) => {
    expect(gradle).toMatch(new RegExp(`${buildType} \\{[^}]*"JS_ENTRY", '"${entry}"'`));
    expect(allKotlin).toContain(`getMainComponentName(): String = "${app.name}"`);
});

test('nothing is backed up, and the app asks for no permission beyond these', () => {
    const asked = elementsOf(manifest, 'uses-permission')
        .filter(element => element.getAttribute('tools:node') !== 'remove')
        .map(element => element.getAttribute('android:name').replace('android.permission.', ''));

    expect(elementsOf(manifest, 'application')[0].getAttribute('android:allowBackup')).toBe('false');
    expect(distinct(asked)).toEqual([
        'ACCESS_NETWORK_STATE',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
    ]);
});

test('nothing on the home screen or in a notification says what the app is for', () => {
    const outsideSettings = read(RES, 'values/strings.xml').replace(/<string name="watch_.*|<[^>]+>/g, '');
    expect(outsideSettings).toContain('Panic');
    expect(outsideSettings).not.toMatch(/porn|adult|clean|slip|urge|block|filter|site/i);
});

test.each([
    ['values', dayPalette],
    ['values-night', nightPalette],
])("the colours in %s are the theme's", (folder, palette) => {
    const colours = elementsOf(read(RES, folder, 'colors.xml'), 'color').map(colour => [
        colour.getAttribute('name').replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
        colour.textContent,
    ]);
    expect(palette).toMatchObject(Object.fromEntries(colours));
});

test.each(['launcher_mark', 'mark'])('the drawable %s follows the icon', name => {
    const paths = captures(read(RES, `drawable/${name}.xml`), /pathData="([^"]+)"/g);
    expect(paths).toEqual(captures(read('src/assets/icon.svg'), / d="([^"]+)"/g));
});
