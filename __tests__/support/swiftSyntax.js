import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

const descendants = node => [node, ...node.children().flatMap(descendants)];
const treeOf = source => parse('swift', source).root();
const nodesOf = source => descendants(treeOf(source));

/** The parser mends a left-out token with a node of no width, and marks only what it cannot mend as an error. */
export const syntaxFaults = source =>
    nodesOf(source)
        .filter(node => node.kind() === 'ERROR' || node.text() === '')
        .map(node => `line ${node.range().start.line + 1}: ${node.text() ? 'unexpected text' : 'missing token'}`);

const isExtension = node => node.field('declaration_kind')?.text() === 'extension';

/** The types, aliases and functions that a file offers to the rest of its target. */
export const declaredNames = source =>
    treeOf(source)
        .children()
        .filter(node => /^(class|protocol|typealias|function)_declaration$/.test(node.kind()))
        .filter(node => !isExtension(node) && !node.text().startsWith('private'))
        .map(node => node.field('name').text());

export const usedNames = source =>
    nodesOf(source)
        .filter(node => /^(type|simple)_identifier$/.test(node.kind()))
        .map(node => node.text());

const membersOf = (source, typeName, kind) =>
    nodesOf(source)
        .find(node => node.kind() === 'class_declaration' && node.field('name').text() === typeName)
        .field('body')
        .children()
        .filter(node => node.kind() === kind);

/** The stored properties, which are the keys that Codable reads and writes. */
export const fieldsOf = (source, typeName) =>
    membersOf(source, typeName, 'property_declaration')
        .filter(node => !node.field('computed_value') && !/\bstatic\b/.test(node.text()))
        .map(node => node.field('name').text());

export const casesOf = (source, typeName) =>
    membersOf(source, typeName, 'enum_entry').flatMap(node => node.fieldChildren('name').map(name => name.text()));
