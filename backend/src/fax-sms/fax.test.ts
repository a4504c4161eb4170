import { documentsApi } from '@pabal/contract/documents';
import { faxSmsApi as api } from '@pabal/contract/fax-sms';
import { filesApi } from '@pabal/contract/files';
import { paperPdf } from '@pabal/dev/demo/papers';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { afterEach, expect, test } from 'vitest';
import { testCarrier } from '../../test/carrier';
import { pabalForFile } from '../../test/harness';
import { drawPdf } from '../core/pdf';

const fax = testCarrier();
const pabal = await pabalForFile({ handIn: () => ({ carriers: { fax } }) });
const order = await paperPdf('발주서', ['금형 2벌']);
const number = '031-234-5678';

afterEach(async () => {
  await pabal.runJobs();
  fax.send.mockReset();
});

async function pageTexts(pdf) {
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const texts = [];
  for (let page = 1; page <= document.numPages; page++) {
    const { items } = await (await document.getPage(page)).getTextContent();
    texts.push(items.map((item) => item.str).join(''));
  }
  return texts;
}

test('any employee faxes a PDF, behind a cover page that carries their note', async () => {
  const company = await pabal.company({ name: '누리무역' });
  const employee = await company.hire();
  const { id: fileId } = await employee.upload('발주서.pdf', order);
  const job = await employee.call(api.sendFax, { number, fileId, body: '납기 확인 바랍니다' });
  await pabal.runJobs();

  const [{ from, to, pdf }] = fax.sent();
  expect({ from, to }).toEqual({ from: (await employee.call(api.lines)).fax, to: '+82312345678' });
  expect(await pageTexts(pdf)).toEqual([
    expect.stringMatching(/누리무역.*납기 확인 바랍니다/),
    expect.stringContaining('금형 2벌'),
  ]);
  const kept = await employee.request(filesApi.download, { id: job.fileId });
  expect(Buffer.from(await kept.arrayBuffer()).equals(pdf)).toBe(true);
});

test('a sent fax is seen by its sender and by admins only', async () => {
  const company = await pabal.company();
  const [sender, colleague] = [await company.hire(), await company.hire({ role: 'manager' })];
  const { id, fileId } = await sender.call(api.sendFax, { number, body: '표지만 보냅니다' });

  for (const [person, sees] of [
    [sender, true],
    [company.admin, true],
    [colleague, false],
    [(await pabal.company()).admin, false],
  ]) {
    expect((await person.call(api.jobs)).items.map((job) => job.id)).toEqual(sees ? [id] : []);
    expect((await person.request(filesApi.download, { id: fileId })).ok).toBe(sees);
  }
});

test('an archived document is faxed only by someone who may read it, and stays in the archive', async () => {
  const { admin, hire } = await pabal.company();
  const upload = await admin.upload('급여대장.pdf', order);
  const { id, fileId } = await admin.call(documentsApi.register, {
    title: '급여대장',
    type: '인사',
    fileId: upload.id,
    readers: {},
  });

  await expect((await hire()).call(api.sendFax, { number, fileId })).rejects.toMatchObject({ status: 404 });
  await admin.call(api.sendBulk, { channel: 'fax', numbers: [number, '02-345-6789'], fileId });
  await pabal.runJobs();
  expect(fax.sent()).toHaveLength(2);
  expect((await admin.call(documentsApi.read, { id })).file).toMatchObject({
    id: fileId,
    sha256: upload.sha256,
  });
});

test.for([
  ['not_faxable', 'drawing.dwg', async () => new Uint8Array([0, 1, 2, 3])],
  ['file_locked', 'locked.pdf', () => drawPdf((pdf) => pdf.text('비밀'), { userPassword: 'secret' })],
])('a file that a fax machine could not print is refused as %s', async ([code, name, content]) => {
  const { admin } = await pabal.company();
  const { id: fileId } = await admin.upload(name, await content());
  await expect(admin.call(api.sendFax, { number, fileId })).rejects.toMatchObject({ status: 422, code });
  expect((await admin.call(api.jobs)).items).toEqual([]);
});

test('an inbound fax reaches the staff of the organization that has the number, once', async () => {
  const [company, other] = [await pabal.company(), await pabal.company()];
  const employee = await company.hire();
  const received = {
    providerId: 'in-1',
    from: number,
    to: await fax.numberOf(company.code),
    pages: 1,
    pdf: order,
  };

  expect(await Promise.all([1, 2].map(() => fax.events.receiveFax(received)))).toEqual([true, true]);
  expect(await fax.events.receiveFax({ ...received, to: '+8229999999' })).toBe(false);

  const { items } = await employee.call(api.inbox);
  expect(items).toMatchObject([{ fromNumber: '+82312345678', pages: 1, orgId: company.id }]);
  const file = { id: items[0].fileId };
  expect(
    Buffer.from(await (await employee.request(filesApi.download, file)).arrayBuffer()).equals(order),
  ).toBe(true);
  expect((await other.admin.call(api.inbox)).items).toEqual([]);
  for (const stranger of [other.admin, await pabal.outsider()])
    expect((await stranger.request(filesApi.download, file)).status).toBe(404);
});
