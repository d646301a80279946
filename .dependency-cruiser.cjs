const TESTS = '\\.test\\.tsx?$|/testing/'
const DEVICE_APIS =
  'node_modules/(expo-(location|task-manager|calendar|secure-store|notifications|clipboard|haptics|keep-awake|file-system|sharing|print|document-picker|crypto|constants)|react-native-maps|maplibre-gl|idb-keyval|@sentry|@react-native-async-storage|@react-native-community/netinfo)/'

const rule = (name, from, to) => ({ name, severity: 'error', from, to })

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true }),
    rule(
      'domain-stands-alone',
      { path: '^packages/domain', pathNot: TESTS },
      { path: '^(apps|packages/(?!domain))' },
    ),
    rule(
      'contract-knows-only-domain',
      { path: '^packages/contract' },
      { path: '^(apps|packages/client)' },
    ),
    rule(
      'packages-run-anywhere',
      { path: '^packages', pathNot: '\\.test\\.ts$' },
      { dependencyTypes: ['core'] },
    ),
    rule('packages-have-no-react', { path: '^packages' }, { path: '^apps|node_modules/react' }),
    rule(
      'app-never-imports-server',
      { path: '^apps/mobile', pathNot: TESTS },
      { path: '^apps/server' },
    ),
    rule('server-never-imports-app', { path: '^apps/server' }, { path: '^apps/mobile' }),
    rule('product-has-no-test-code', { pathNot: `${TESTS}|/demo/` }, { path: '/testing/|/demo/' }),
    rule(
      'ui-knows-no-carpools',
      { path: '^apps/mobile/src/ui' },
      { path: '^packages|^apps/mobile/src/(features|data|platform)' },
    ),
    rule(
      'routes-only-mount-screens',
      { path: '^apps/mobile/src/app/' },
      { pathNot: '^apps/mobile/src/features' },
    ),
    rule(
      'devices-only-in-platform',
      { path: '^apps/mobile/src', pathNot: `/platform/|${TESTS}` },
      { path: DEVICE_APIS },
    ),
    rule(
      'sql-only-in-stores',
      { pathNot: '^apps/server/src/db/|store\\.ts$' },
      { path: 'node_modules/(kysely|better-sqlite3|pg)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/node_modules|\\.expo' },
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      mainFields: ['main'],
    },
  },
}
