import { errors } from '@pabal/contract/core/errors';
import { driveApi } from '@pabal/contract/drive';
import { filesApi } from '@pabal/contract/files';
import { previewsApi } from '@pabal/contract/previews';
import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { common } from '@/src/i18n/common';
import { launchSignedIn, press, setAirplaneMode, type } from './support/app';
import { device, documentPicker, imagePicker, PHOTO } from './support/device';
import { api, SERVER_URL } from './support/fake-api';
import { SAMPLE_ID } from './support/sample';

describe('an upload', () => {
  const uploaded = () =>
    api.requestsTo(filesApi.upload).map(({ parts: [name, file] }) => ({
      name: name.string,
      type: file.type,
      size: new File(file.uri).size,
    }));

  beforeEach(async () => {
    api.answer(driveApi.fileRoom, { shareId: null });
    api.answer(driveApi.items, { items: [] });
    await launchSignedIn('/file-room');
    await press('Choose files');
  });

  test('from Files keeps its Korean name', async () => {
    await press('Files');
    expect(uploaded()).toEqual([{ name: '견적서.pdf', type: 'application/pdf', size: 2048 }]);
  });

  test.each([
    [1, 'Uploaded: 견적서 (2).pdf'],
    [3, 'Uploaded as version 3: 견적서 (2).pdf'],
  ])('says how it was stored: version %i', async (version, words) => {
    api.answer(filesApi.upload, { name: '견적서 (2).pdf', version });
    await press('Files');
    expect(screen.getByText(words)).toBeVisible();
  });

  test('over a colleague’s file in the file room waits for a yes, on whichever page that file is', async () => {
    api.answer(driveApi.items, ({ limit, cursor }) =>
      cursor ? { items: [{ name: '견적서.PDF' }] } : { items: [], nextCursor: limit ? 'more' : null },
    );
    await press('Files');
    await press('Cancel');
    expect(uploaded()).toEqual([]);

    await press('Choose files');
    await press('Files');
    await press('Replace');
    expect(uploaded()).toHaveLength(1);
  });

  test('from the camera is shrunk until it just covers A4', async () => {
    await press('Camera');
    await press('Upload');
    expect(uploaded()).toEqual([
      { name: expect.stringMatching(/^\d{8}_\d{6}\.jpg$/), type: 'image/jpeg', size: 3508 },
    ]);
  });

  test('from Photos goes untouched with "Send original"', async () => {
    await press('Photos');
    await press(/Send original/, 'switch');
    await press('Upload');
    expect(uploaded()).toEqual([{ name: 'IMG_0042.jpg', type: 'image/jpeg', size: PHOTO.size }]);
  });

  test.each([
    ['the camera', () => (device.allows.camera = false)],
    [
      'its storage',
      () => imagePicker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' }),
    ],
  ])('falls back to the file picker when %s is denied', async (_, deny) => {
    deny();
    await press('Camera');
    expect(screen.getByText(/may not use the camera/)).toBeVisible();
    expect(uploaded()).toMatchObject([{ name: '견적서.pdf' }]);
  });

  test('does not start when the picker is cancelled', async () => {
    documentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    await press('Files');
    expect(uploaded()).toEqual([]);
    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });

  test('that fails keeps a retry chip, which repeats it under the same key', async () => {
    api.refuseOnce(filesApi.upload, errors.internal);
    await press('Files');
    await press('Retry');

    const keys = api.requestsTo(filesApi.upload).map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });
});

test.each([
  ['/documents/new', 'Choose a file'],
  ['/messages/new', 'Add files'],
])('the form at %s says so when the picker cannot read a file', async (path, opener) => {
  documentPicker.getDocumentAsync.mockRejectedValueOnce(new Error('Failed to read the selected document'));
  await launchSignedIn(path);
  await press(opener);
  await press('Files');
  expect(screen.getByText(common('unexpected'))).toBeVisible();
});

describe('a shared folder', () => {
  const shares = ['active', 'invited', 'expired', 'revoked'].map((state, index) => ({
    id: SAMPLE_ID.slice(0, -1) + index,
    state,
    expiresOn: state === 'expired' ? '2020-01-15' : '2099-01-15',
    moreTimeAskedAt: null,
  }));

  async function openWith(name: string) {
    api.answer(driveApi.folder, {
      name: '입찰',
      area: 'webdrive',
      rootId: SAMPLE_ID,
      trail: [],
      share: null,
    });
    api.answer(driveApi.shares, { items: shares });
    api.answer(driveApi.items, ({ kind }) => ({ items: kind === 'file' ? [{ name }] : [] }));
    await launchSignedIn(`/drive/${SAMPLE_ID}`);
  }

  test.each([
    ['도면.dwg', '도면 v1.2', '도면 v1.2.dwg'],
    ['도면.dwg', '최종.DWG', '최종.DWG'],
    ['회의 2027.01.09', '회의', '회의'],
  ])('keeps the ending of %s when it is renamed to %s', async (name, typed, saved) => {
    await openWith(name);
    await press(`Actions for ${name}`);
    await press('Rename');
    await type('Name', typed);
    await press('Rename');
    expect(api.requestsTo(driveApi.changeFile)).toMatchObject([{ input: { name: saved } }]);
  });

  test('gives a new last day to every partner who is not revoked', async () => {
    await openWith('도면.dwg');
    await press('Actions for 입찰');
    await press('Last day for all partners');
    await press('No expiry', 'radio');
    await press('Save');
    expect(api.requestsTo(driveApi.changeShare).map(({ input }) => input)).toEqual(
      shares.slice(0, 3).map(({ id }) => ({ id, expiresOn: null })),
    );
  });

  test('offers a late bidder the last day that the others have', async () => {
    await openWith('도면.dwg');
    await press('Invite');
    await type('E-mail addresses', 'late@test.example');
    await press('Send invites');
    expect(api.requestsTo(driveApi.invite)).toMatchObject([{ input: { expiresOn: '2099-01-15' } }]);
  });
});

describe('a stored PDF', () => {
  const download = jest.spyOn(File, 'downloadFileAsync');
  const lastShared = () => new File(shareAsync.mock.lastCall[0]);
  // The mock fills a download with the address that it came from.
  const contentFrom = (path: string) => `mock:${SERVER_URL}/api/files/${SAMPLE_ID}${path}?version=1`;

  beforeEach(async () => {
    api.answer(previewsApi.details, { name: '[공문] #2 단가 10% 인상.pdf', preview: { pageCount: 3 } });
    await launchSignedIn(`/files/${SAMPLE_ID}`);
    download.mockClear();
  });

  test('is drawn from a copy on the device, and its page is followed and kept', async () => {
    const view = screen.UNSAFE_getByType('Pdf');
    expect(new File(view.props.source.uri).textSync()).toBe(contentFrom('/preview'));

    fireEvent(view, 'pageChanged', 2, 3);
    expect(screen.getByText('2 / 3')).toBeVisible();
    await press('Text');
    await press('Pages');
    expect(screen.UNSAFE_getByType('Pdf').props.page).toBe(2);
  });

  test('reaches the share sheet under a name that both systems can open', async () => {
    await press('Download');
    expect(download.mock.lastCall[2].headers.Authorization).toBe('Bearer Sample accessToken');
    expect(lastShared().textSync()).toBe(contentFrom(''));
    expect(decodeURIComponent(lastShared().uri)).toMatch('/(공문) _2 단가 10_ 인상.pdf');
  });

  test('is downloaded once, and shared again offline', async () => {
    await press('Download');
    await press('Download');
    await setAirplaneMode(true);
    await press('Download');

    expect(download).toHaveBeenCalledTimes(1);
    expect(shareAsync).toHaveBeenCalledTimes(3);
  });

  test('loses its copy once the server refuses it', async () => {
    await press('Download');
    api.refuse(filesApi.download, errors.forbidden);
    await press('Download');

    expect(screen.getByText(errors.forbidden.en)).toBeVisible();
    expect(shareAsync).toHaveBeenCalledTimes(1);
    expect(lastShared().exists).toBe(false);
  });

  test('goes to the print dialog, and closing that is no error', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await press(/^Actions for/);
    await press('Print');

    expect(new File(printAsync.mock.lastCall[0].uri).textSync()).toBe(contentFrom('/pdf'));
    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });
});
