import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { expect, test } from 'vitest';
import { listNativeSourcePaths, readNativeSource } from './nativeSources';

registerDynamicLanguage({ swift, kotlin });

/** tree-sitter recovers from an error with an ERROR node, or by inserting a token without text. */
function listErrorNodes(node) {
    if (node.kind() === 'ERROR' || (!node.isNamed() && node.text() === '')) return [node];
    return node.children().flatMap(listErrorNodes);
}

function listSyntaxErrors(fileName, source) {
    const root = parse(fileName.endsWith('.swift') ? 'swift' : 'kotlin', source).root();
    return listErrorNodes(root).map((node) => `line ${node.range().start.line + 1}: ${node.kind()} ${node.text()}`);
}

test.each(listNativeSourcePaths().map((path) => basename(path)))('%s parses', (fileName) => {
    expect(listSyntaxErrors(fileName, readNativeSource(fileName))).toEqual([]);
});

test.each(['ClockOutSender.swift', 'ClockOutSender.kt'])('the check finds a brace removed from %s', (fileName) => {
    expect(listSyntaxErrors(fileName, readNativeSource(fileName).replace(/\}\s*$/, ''))).not.toEqual([]);
});

test('the Kotlin outbox and sender import only the Java standard library', () => {
    const importedPackages = listNativeSourcePaths()
        .filter((path) => path.includes('/outbox/'))
        .flatMap((path) => readFileSync(path, 'utf8').match(/(?<=^import )\w+/gm));

    expect(new Set(importedPackages)).toEqual(new Set(['java']));
});
