import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { fromRoot } from '../../scripts/paths';
import { APP_SOURCES } from '../support/kotlin';

// iosBridges.test.js holds the iOS modules to the same specs.
const { name: libraryName, jsSrcsDir, android } = codegenConfig;
const specs = readdirSync(fromRoot(jsSrcsDir)).map(file => /^Native(\w+)\.ts$/.exec(file)[1]);
const kotlinOf = name => readFileSync(path.join(APP_SOURCES, `modules/${name}.kt`), 'utf8');
let outputDir, schema;

beforeAll(() => {
    outputDir = mkdtempSync(path.join(tmpdir(), 'ebbline-specs-'));
    const schemaPath = path.join(outputDir, 'schema.json');
    const options = { platform: 'android', schemaPath, outputDir, libraryName, ...android };
    execFileSync(process.execPath, [
        fromRoot('node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js'),
        schemaPath,
        fromRoot(jsSrcsDir),
    ]);
    execFileSync(process.execPath, [
        fromRoot('node_modules/react-native/scripts/generate-specs-cli.js'),
        ...Object.entries(options).map(([option, value]) => `--${option}=${value}`),
    ]);
    schema = JSON.parse(readFileSync(schemaPath, 'utf8'));
});

afterAll(() => rmSync(outputDir, { recursive: true }));

describe.each(specs)('the Kotlin %s module', name => {
    const spec = `Native${name}Spec`;
    const kotlin = kotlinOf(`${name}Module`);

    test('extends the generated class and is registered under its name', () => {
        expect(kotlin).toContain(`import ${android.javaPackageName}.${spec}\n`);
        expect(kotlin).toContain(`: ${spec}(`);
        expect(kotlinOf('EbblinePackage')).toContain(`${spec}.NAME to ::${name}Module`);
    });

    test('overrides exactly the methods that the generated class declares', () => {
        const javaFile = path.join(outputDir, 'java', ...android.javaPackageName.split('.'), `${spec}.java`);
        const declared = readFileSync(javaFile, 'utf8')
            .match(/(?<=abstract void )[^;]+/g)
            .map(method => method.replace(/(\w+) (\w+)/g, '$2: $1').replaceAll('boolean', 'Boolean'));
        const overridden = kotlin.match(/(?<=override fun )(?!initialize|invalidate)[^)]+\)/g);

        expect(overridden.sort()).toEqual(declared.sort());
    });

    test("answers with exactly the fields of the spec's types", () => {
        const types = Object.values(schema.modules[`Native${name}`].aliasMap);
        const fields = types.flatMap(({ properties }) => properties.map(property => property.name));

        expect(kotlin.match(/(?<=")\w+(?=" to )/g).sort()).toEqual(fields.sort());
    });
});
