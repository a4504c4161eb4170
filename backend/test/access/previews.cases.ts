import { previewsApi } from '@pabal/contract/previews';
import { drawnPng } from '@pabal/dev/demo/office-files';

async function ownText({ host }) {
  const { id } = await host.admin.upload('payroll.txt', 'confidential');
  return { as: host.admin, input: { id }, secrets: ['payroll', 'confidential'] };
}

async function ownPicture({ host }) {
  const { id } = await host.admin.upload('mould.png', await drawnPng());
  return { as: host.admin, input: { id }, secrets: ['mould'] };
}

export const cases = [
  [previewsApi.details, ownText],
  [previewsApi.text, ownText],
  [previewsApi.pdf, ownText],
  [previewsApi.preview, ownPicture],
  [previewsApi.thumbnail, ownPicture],
  [
    previewsApi.scan,
    async (stage) => {
      const { input, ...rest } = await ownPicture(stage);
      return { ...rest, input: { fileIds: [input.id], name: 'Scan' } };
    },
  ],
];
