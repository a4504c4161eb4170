import { driveApi } from '@pabal/contract/drive';
import { transfersApi } from '@pabal/contract/transfers';
import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { Dimensions } from 'react-native';
import { launch, launchSignedIn, ROUTES_FOLDER } from './support/app';
import { api } from './support/fake-api';
import { SAMPLE_ID } from './support/sample';

const routeFiles = readdirSync(ROUTES_FOLDER, { recursive: true }).filter((file) =>
  /(?<!_layout|\+not-found)\.tsx$/.test(file),
);

const parameters = { kind: 'share', version: '1' };
const queries = {
  '/communities/posts/new': `?communityId=${SAMPLE_ID}`,
  [`/documents/${SAMPLE_ID}/compare`]: '?from=1&to=2',
};

const urlOf = (file: string) =>
  `/${file}`
    .replace(/\/\(app\)|(\/index)?\.tsx$/g, '')
    .replace(/\[(\w+)\]/g, (_, name) => parameters[name] ?? SAMPLE_ID) || '/';

/** A browser shows these, and a phone does not. */
const stringsOutsideText = ({ type, children }): string[] =>
  (children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return stringsOutsideText(child);
    return type === 'Text' ? [] : child;
  });

// As plain samples, the transfer would wait to be opened and the share would have just expired.
beforeEach(() => {
  api.answer(transfersApi.read, { actions: [] });
  api.answer(driveApi.folder, { area: 'webdrive', share: null });
});

test.each(routeFiles)('%s renders with data', async (file) => {
  const url = urlOf(file);
  await (file.startsWith('(app)') ? launchSignedIn : launch)(url + (queries[url] ?? ''));

  expect(screen.queryAllByText(/\w/).length).toBeGreaterThan(0);
  expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
  expect(screen.queryByText(/went wrong|no such page|Invalid Date|undefined|NaN/)).not.toBeOnTheScreen();
  expect([screen.toJSON()].flat().flatMap(stringsOutsideText)).toEqual([]);
});

test('an unknown address says so', async () => {
  await launch('/nowhere');
  expect(screen.getByText('There is no such page')).toBeVisible();
});

describe('a tablet', () => {
  const phone = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...phone, width: 1180, height: 820 } }));
  afterAll(() => Dimensions.set({ window: phone }));

  test.each(['/', `/documents/${SAMPLE_ID}`, `/drive/${SAMPLE_ID}`])(
    'shows %s beside the menu',
    async (url) => {
      await launchSignedIn(url);
      expect(screen.getByLabelText(/fold the menu/i)).toBeVisible();
    },
  );
});
