const ground = ['core', 'api', 'components', 'hooks', 'theme', 'utils', 'i18n'];
const base = [
  'auth',
  'files',
  'receipts',
  'contacts',
  'communities',
  'notifications',
  'offline',
  'rich-text',
];
const work = [
  'documents',
  'transfers',
  'drive',
  'notices',
  'messages',
  'schedule',
  'approvals',
  'work-logs',
  'tasks',
  'fax-sms',
];
const overviews = ['home', 'handover', 'more'];
const levels = [ground, ['orgs'], base, work, overviews, ['shell']];

const within = (features) => `^(backend|frontend|contract)/src/(${features.join('|')})[/.]`;
const product = { path: '^(contract/src|backend/src|frontend/(src|app|index))', pathNot: '\\.test\\.tsx?$' };
const forbid = (name, from, to) => ({ name, severity: 'error', from: { ...product, ...from }, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'contract-is-pure',
      { path: '^contract/' },
      { pathNot: '^contract/|node_modules/(zod|dayjs|libphonenumber-js)/' },
    ),
    forbid('app-never-imports-server', { path: '^frontend/(src|app)' }, { path: '^backend/' }),
    forbid('server-never-imports-app', { path: '^backend/' }, { path: '^frontend/' }),
    forbid('product-never-imports-stand-ins', {}, { path: '^(dev|test|\\w+/test)/' }),
    forbid(
      'transfers-stand-over-documents',
      { path: within(['documents']) },
      { path: within(['transfers']) },
    ),
    ...levels
      .slice(0, -1)
      .map((level, index) =>
        forbid(
          'lower-never-imports-higher',
          { path: within(level) },
          { path: within(levels.slice(index + 1).flat()) },
        ),
      ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: require.resolve('./frontend/tsconfig.json') },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
