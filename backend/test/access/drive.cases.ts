import { driveApi as api } from '@pabal/contract/drive';
import { filesApi } from '@pabal/contract/files';
import { multipartOf } from '@pabal/dev/api-client';
import { sharedFolderOf } from '../drive';
import { anyMember, anyStaff } from './strangers';

/** Arranges a shared folder with a partner, a subfolder and a file. The owner calls unless the case says otherwise. */
const inBid =
  (arrange) =>
  async ({ host, partner }) => {
    const owner = await host.hire();
    const folder = await sharedFolderOf(owner, { name: 'Secret bid' });
    const share = await folder.admit(partner.admin);
    const subfolder = await folder.subfolder(owner, 'Secret drawings');
    const file = await folder.put(owner, 'Secret plan.txt');
    const bid = { owner, folder, share, subfolder, file, guest: partner.admin };
    return { as: owner, secrets: ['Secret', partner.admin.email], ...(await arrange(bid)) };
  };

const onFolder = (more = {}) => inBid(({ folder }) => ({ input: { id: folder.id, ...more } }));
const onFile = (more = {}) => inBid(({ file }) => ({ input: { id: file.id, ...more } }));
const onShare = (more = {}) => inBid(({ share }) => ({ input: { id: share.id, ...more } }));
const intoFolder = (more = {}) => inBid(({ folder }) => ({ input: { folderId: folder.id, ...more } }));
const moving = inBid(({ file, subfolder }) => ({ input: { ids: [file.id], folderId: subfolder.id } }));
const asGuest = inBid(({ share, guest }) => ({ as: guest, input: { id: share.id } }));

export const cases = [
  [api.sharedFolders, inBid(() => ({ openTo: anyStaff }))],
  [api.fileRoom, ({ host }) => ({ as: host.admin, openTo: anyStaff, secrets: [host.id], companyWide: true })],
  [api.folder, onFolder()],
  [api.tree, onFolder()],
  [api.createFolder, inBid(({ folder }) => ({ input: { name: 'More', parentId: folder.id } }))],
  [api.changeFolder, onFolder({ name: 'Renamed', companyWide: true })],
  [api.deleteFolder, onFolder()],
  [api.visit, onFolder()],

  [api.items, intoFolder()],
  [filesApi.download, onFile()],
  [
    filesApi.upload,
    inBid(({ folder }) => ({ input: { folderId: folder.id }, init: { body: multipartOf('a.txt', 'a') } })),
  ],
  [api.changeFile, onFile({ name: 'Renamed.txt' })],
  [api.deleteFile, onFile()],
  [api.checkMove, moving],
  [api.moveItems, moving],
  [api.deleteItems, inBid(({ file }) => ({ input: { ids: [file.id] } }))],
  [
    api.restoreItems,
    inBid(async ({ owner, file }) => {
      await owner.call(api.deleteFile, { id: file.id });
      return { input: { ids: [file.id] } };
    }),
  ],
  [api.trash, onFolder()],
  [api.zip, onFolder()],
  [api.history, onFile()],
  [api.remind, onFile()],

  [api.shares, intoFolder()],
  [api.shares, inBid(({ guest }) => ({ as: guest, openTo: anyMember }))],
  [api.shares, inBid(({ guest }) => ({ as: guest, input: { box: 'company' }, openTo: ['otherAdmin'] }))],
  [api.share, onShare()],
  [api.ownShare, inBid(({ folder, guest }) => ({ as: guest, input: { id: folder.id } }))],
  [api.pastPartners, onFolder()],
  [api.createShare, intoFolder({ partnerEmail: 'new@test.example' })],
  [api.invite, intoFolder({ partnerEmails: ['new@test.example'] })],
  [api.changeShare, onShare({ canUpload: false })],
  [api.acceptShare, asGuest],
  [api.askForTime, asGuest],
  [api.resendShare, onShare()],
  [api.revokeShare, onShare()],
  [api.closeFolder, onFolder()],

  [api.activity, onFolder()],
  [api.activityPeople, onFolder()],
  [api.exportActivity, onFolder()],
];
