import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import xcode from 'xcode';

export const iosPath = file => path.resolve(__dirname, '../../ios', file);
export const readIos = file => readFileSync(iosPath(file), 'utf8');

const GENERATED = /^(Pods|build|DerivedData|\..*)$|\.(xcodeproj|xcworkspace)$/;

const walk = folder =>
    readdirSync(iosPath(folder), { withFileTypes: true })
        .filter(({ name }) => !GENERATED.test(name))
        .flatMap(entry => {
            const file = path.join(folder, entry.name);
            return entry.isDirectory() ? [file, ...walk(file)] : [file];
        });

const tree = walk('.');

/** Paths here and below are relative to ios/. */
export const iosFiles = pattern => tree.filter(file => pattern.test(file)).sort();

const { project } = xcode.project(iosPath('Ebbline.xcodeproj/project.pbxproj')).parseSync().hash;
const objects = Object.assign({}, ...Object.values(project.objects));
const root = objects[project.rootObject];

const plain = value => String(value).replace(/^"|"$/g, '');
const resolve = references => references.map(({ value }) => objects[value]);

const pathsUnder = (id, folder) => {
    const { children, path: own = '', sourceTree } = objects[id];
    const here = plain(sourceTree) === '<group>' ? path.join(folder, plain(own)) : `$(${sourceTree})/${plain(own)}`;
    return children ? children.flatMap(({ value }) => pathsUnder(value, here)) : [[id, here]];
};

const pathById = new Map(pathsUnder(root.mainGroup, '.'));

/** All that the project names, but for what Xcode and CocoaPods provide. */
export const referencedFiles = [...pathById.values()].filter(file => !/^(\$|Pods\/)/.test(file));

const settingsOf = (owner, configuration) => {
    const configurations = resolve(objects[owner.buildConfigurationList].buildConfigurations);
    const { buildSettings } = configurations.find(({ name }) => name === configuration);
    return Object.fromEntries(Object.entries(buildSettings).map(([name, value]) => [name, plain(value)]));
};

// `plist` is an ES module only, which Jest cannot load.
const PARSE_PLISTS = `
    import { readFileSync } from 'node:fs';
    import { parse } from 'plist';
    const entries = process.argv.slice(1).map(file => [file, parse(readFileSync(file, 'utf8'))]);
    console.log(JSON.stringify(Object.fromEntries(entries)));
`;

export const plists = JSON.parse(
    execFileSync(
        process.execPath,
        ['--input-type=module', '--eval', PARSE_PLISTS, ...iosFiles(/\.(plist|entitlements|xcprivacy)$/)],
        { cwd: iosPath('.'), encoding: 'utf8' },
    ),
);

export const targets = resolve(root.targets).map(target => {
    const phases = resolve(target.buildPhases);
    const filesIn = isa =>
        phases
            .flatMap(phase => (phase.isa === isa ? resolve(phase.files) : []))
            .map(file => pathById.get(file.fileRef));
    const [debug, release] = ['Debug', 'Release'].map(name => ({
        ...settingsOf(root, name),
        ...settingsOf(target, name),
    }));
    return {
        name: target.name,
        product: pathById.get(target.productReference),
        dependencies: resolve(target.dependencies).map(dependency => objects[dependency.target].name),
        phases,
        sources: filesIn('PBXSourcesBuildPhase'),
        resources: filesIn('PBXResourcesBuildPhase'),
        embedded: filesIn('PBXCopyFilesBuildPhase'),
        debug,
        release,
        info: plists[release.INFOPLIST_FILE],
        entitlements: plists[release.CODE_SIGN_ENTITLEMENTS],
    };
});
