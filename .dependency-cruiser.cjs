const TEST_FILE = '\\.test\\.tsx?$';

function forbidImports(name, from, to) {
    return { name, severity: 'error', from: { path: from, pathNot: TEST_FILE }, to };
}

module.exports = {
    forbidden: [
        forbidImports('core-is-pure', '^packages/cuelamp-core', {
            pathNot: '^packages/cuelamp-core|node_modules/(zod|uuid|@date-fns/tz)/',
        }),
        forbidImports('app-does-not-import-server', '^packages/cuelamp-app', { path: '^packages/cuelamp-server' }),
        forbidImports('server-does-not-import-app', '^packages/cuelamp-server', { path: '^packages/cuelamp-app' }),
        forbidImports('packages-do-not-import-tooling', '^packages/', { path: '^(dev|test|bench)/' }),
        forbidImports('no-runtime-cycles', '^packages/', {
            circular: true,
            viaOnly: { dependencyTypesNot: ['type-only', 'dynamic-import'] },
        }),
    ],
    options: {
        doNotFollow: { path: 'node_modules' },
        exclude: { path: '^packages/cuelamp-app/(dist|ios|android)/' },
        tsConfig: { fileName: 'tsconfig.json' },
        tsPreCompilationDeps: true,
        enhancedResolveOptions: {
            exportsFields: ['exports'],
            conditionNames: ['import', 'require', 'node', 'default'],
        },
    },
};
