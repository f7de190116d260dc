import { existsSync } from 'node:fs';
import path from 'node:path';
import { name as appName } from '../../app.json';
import { scripts } from '../../package.json';
import fonts from '../../src/assets/fonts.json';
import { dayPalette, nightPalette } from '../../src/theme/palettes';
import { iosFiles, iosPath, plists, readIos, referencedFiles, targets } from '../support/xcodeProject';

const EXTENSIONS = {
    EbblineMonitor: ['monitor', 'com.apple.deviceactivity.monitor-extension'],
    EbblineSafari: ['safari', 'com.apple.Safari.web-extension'],
    EbblineShieldAction: ['shield-action', 'com.apple.ManagedSettings.shield-action-service'],
    EbblineShieldLook: ['shield-look', 'com.apple.ManagedSettingsUI.shield-configuration-service'],
    EbblineWidget: ['widget', 'com.apple.widgetkit-extension'],
};

const [app, ...extensions] = targets;
const codeOf = target => target.sources.map(readIos).join('\n');
const missing = files => files.filter(file => !existsSync(iosPath(file)));
const baseNames = files => files.map(file => path.basename(file));

describe('the Xcode project', () => {
    test('names only files that exist', () => {
        expect(missing(referencedFiles)).toEqual([]);
    });

    test('leaves out no source, resource, plist or entitlement', () => {
        const used = targets.flatMap(({ sources, resources, debug, release }) => [
            ...sources,
            ...resources.filter(file => !file.endsWith('.ttf')),
            ...[debug, release].flatMap(settings => [settings.INFOPLIST_FILE, settings.CODE_SIGN_ENTITLEMENTS]),
        ]);
        const onDisk = iosFiles(
            /^(?!Core\/(Tests|Package)).*\.(swift|mm|xcassets|storyboard|xcprivacy|plist|entitlements)$/,
        );

        expect([...new Set(used)].sort()).toEqual(onDisk);
    });

    test('builds each extension and embeds it among the plug-ins', () => {
        expect(app.dependencies).toEqual(Object.keys(EXTENSIONS));
        expect(app.embedded).toEqual(extensions.map(({ product }) => product));
        expect(app.phases.find(({ isa }) => isa === 'PBXCopyFilesBuildPhase').dstSubfolderSpec).toBe(13);
    });

    test('loads the dev entry in Debug only', () => {
        expect(app.debug.ENTRY_FILE).toMatch(/^dev\/phone\/index\./);
        expect(app.release.ENTRY_FILE).toBe('index.js');
        expect(missing([app.debug, app.release].map(({ ENTRY_FILE }) => `../${ENTRY_FILE}`))).toEqual([]);
        expect(codeOf(app)).toMatch(/#if DEBUG\n.*"dev\/phone\/index"\)\n\s*#else/);
        expect(codeOf(app)).toContain(`reactNativeFactoryModuleName = "${appName}"`);
    });

    test("takes Safari's dev build in Debug only", () => {
        const { debug, release, phases } = targets.find(({ name }) => name === 'EbblineSafari');

        expect(scripts[debug.EBBLINE_EXTENSION_SCRIPT]).toMatch(/ dev$/);
        expect(scripts[release.EBBLINE_EXTENSION_SCRIPT]).toMatch(/ release$/);
        expect(release.EBBLINE_EXTENSION_FOLDER).toBe('dist/extension/safari');
        expect(missing(phases.at(-1).shellScript.match(/scripts\/[\w.-]+/))).toEqual([]);
    });
});

describe.each(targets)('$name', target => {
    const { info, entitlements, resources, debug, release } = target;
    const code = codeOf(target);

    test('runs from iOS 16.4', () => {
        expect([debug.IPHONEOS_DEPLOYMENT_TARGET, release.IPHONEOS_DEPLOYMENT_TARGET]).toEqual(['16.4', '16.4']);
    });

    test('is entitled to the App Group and Screen Time exactly where it uses them', () => {
        const group = code.includes('inAppGroup') ? '$(EBBLINE_APP_GROUP)' : undefined;
        const usesScreenTime = /^import (FamilyControls|ManagedSettings|DeviceActivity)$/m.test(code);

        expect(info.EbblineAppGroup).toBe(group);
        expect(entitlements['com.apple.security.application-groups']).toEqual(group && [group]);
        expect(entitlements['com.apple.developer.family-controls'] ?? false).toBe(usesScreenTime);
    });

    test('bundles the fonts and colours that it draws with', () => {
        const named = [...code.matchAll(/\.custom\("(.+?)"/g)].map(([, font]) => fonts[font]);
        const bundled = baseNames(resources.filter(file => file.endsWith('.ttf')));

        expect(info.UIAppFonts ?? []).toEqual(bundled);
        expect(bundled).toEqual(expect.arrayContaining(baseNames(named)));
        expect(resources.includes('Shared/Theme.xcassets')).toBe(code.includes('Palette'));
    });

    test('has a privacy manifest that declares no tracking', () => {
        const manifests = resources.filter(file => file.endsWith('PrivacyInfo.xcprivacy'));

        expect(manifests.map(file => plists[file].NSPrivacyTracking)).toEqual([false]);
    });
});

test.each(extensions)("$name has an id under the app's, its extension point and its entry", target => {
    const [suffix, point] = EXTENSIONS[target.name];
    const { NSExtensionPointIdentifier, NSExtensionPrincipalClass } = target.info.NSExtension;
    const entry = NSExtensionPrincipalClass?.replace(/^\$\(PRODUCT_MODULE_NAME\)\.(\w+)$/, 'class $1:') ?? '@main';

    for (const build of ['debug', 'release']) {
        expect(target[build].PRODUCT_BUNDLE_IDENTIFIER).toBe(`${app[build].PRODUCT_BUNDLE_IDENTIFIER}.${suffix}`);
    }
    expect(NSExtensionPointIdentifier).toBe(point);
    expect(codeOf(target)).toContain(entry);
});

describe('the app', () => {
    test("opens the widget's link and the sign-in links", () => {
        const schemes = app.info.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes);

        expect(readIos('Widget/StreakWidget.swift')).toContain('"ebbline://panic?source=widget"');
        expect(schemes).toEqual(['ebbline', '$(EBBLINE_GOOGLE_SCHEME)']);
        expect(app.entitlements).toMatchObject({
            'com.apple.developer.associated-domains': ['applinks:$(EBBLINE_SIGN_IN_DOMAIN)'],
            'com.apple.developer.applesignin': ['Default'],
        });
    });

    test('has a default for each of our build settings that a plist names', () => {
        const named = JSON.stringify(plists).match(/EBBLINE_\w+/g);

        expect(new Set(named)).toEqual(new Set(readIos('Ebbline.xcconfig').match(/^EBBLINE_\w+/gm)));
    });

    // Without one, iOS ends the app when a page asks, and App Store Connect refuses libraries that only link the API.
    test.each(['Camera', 'LocationWhenInUse', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd'])(
        'gives a purpose for %s',
        resource => {
            expect(app.info[`NS${resource}UsageDescription`]).toMatch(/page that you opened/);
        },
    );

    test('registers every font', () => {
        expect(app.info.UIAppFonts).toEqual(baseNames(Object.values(fonts)));
    });
});

describe('asset catalogs', () => {
    const contentsOf = folder => JSON.parse(readIos(`${folder}/Contents.json`));
    const hexOf = ({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', '');

    test.each(iosFiles(/\.(imageset|appiconset)$/))('%s lists the pictures in it', folder => {
        const listed = contentsOf(folder).images.map(({ filename }) => `${folder}/${filename}`);

        expect(listed.sort()).toEqual(iosFiles(/\.(png|svg)$/).filter(file => file.startsWith(folder)));
    });

    test.each(
        readIos('Shared/Palette.swift')
            .match(/case (.*)/)[1]
            .split(', '),
    )("%s is the app's colour", name => {
        const { colors } = contentsOf(`Shared/Theme.xcassets/${name}.colorset`);

        expect(colors.map(({ color }) => hexOf(color.components))).toEqual([dayPalette[name], nightPalette[name]]);
    });
});
