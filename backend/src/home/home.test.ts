import { documentsApi } from '@pabal/contract/documents';
import { homeApi } from '@pabal/contract/home';
import { messagesApi } from '@pabal/contract/messages';
import { noticesApi } from '@pabal/contract/notices';
import { scheduleApi } from '@pabal/contract/schedule';
import { transfersApi } from '@pabal/contract/transfers';
import { expect, test } from 'vitest';
import { busyMember } from '../../test/busy-member';
import { pabalForFile } from '../../test/harness';

const pabal = await pabalForFile();
const titlesOf = (items) => items.map((item) => item.title);

test('Home gathers everything that waits, and reading it sets no receipt', async () => {
  const { company, member, colleague, otherHost, today } = await busyMember(pabal);
  for (const title of ['1st', '2nd', '3rd', '4th']) {
    pabal.clock.advance({ seconds: 1 });
    await company.admin.call(noticesApi.create, { title, body: title });
  }
  await colleague.call(messagesApi.send, { memberIds: [member.id], subject: 'Lunch', body: 'Noon?' });
  await member.call(scheduleApi.create, {
    title: 'Review',
    start: `${today}T10:00:00+09:00`,
    end: `${today}T11:00:00+09:00`,
  });
  const fileId = (await otherHost.upload('letter.txt', 'letter')).id;
  const letter = await otherHost.call(documentsApi.register, {
    title: 'Price list',
    type: '공문',
    tags: [],
    fileId,
  });
  await otherHost.call(transfersApi.send, { documentId: letter.id, to: [{ orgCode: company.code }] });

  await member.call(homeApi.read);
  const home = await member.call(homeApi.read);
  expect(home.counts).toMatchObject({
    messages: 1,
    notices: 4,
    approvals: 1,
    'work-logs': 1,
    tasks: 1,
    transfers: 1,
  });
  expect([home.notices, home.approvals, home.events, home.tasks, home.transfers].map(titlesOf)).toEqual([
    ['4th', '3rd', '2nd'],
    ['Day off'],
    ['Review'],
    ['Call the forwarder'],
    ['Price list'],
  ]);
  expect(home.endingShares).toMatchObject([{ folderName: 'Spring bid' }]);
});

test('someone with no company is shown only the areas that hold something of theirs', async () => {
  const { partner } = await busyMember(pabal);
  expect((await partner.call(homeApi.read)).emptyAreas).toEqual([
    'messages',
    'tasks',
    'transfers',
    'communities',
  ]);
});
