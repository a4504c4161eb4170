import { items, shares } from '@pabal/backend/drive/tables';

export async function screens({ pabal, demo: { trader, supplier, outsider } }) {
  const { db } = pabal.ctx;
  const stored = await db.select().from(items);
  const idOf = (name) => stored.find((item) => item.name === name).id;
  const bid = `/drive/${idOf('플랜지 금형 입찰')}`;
  const forms = `/file-room/${idOf('업무 서식')}`;
  const invite = (await db.select().from(shares)).find(
    (share) => share.folderId === idOf('회원사 실태 조사'),
  );

  return [
    { name: 'ours', as: trader.admin, path: '/drive' },
    { name: 'received', as: trader.admin, path: '/drive?box=received' },
    { name: 'company', as: trader.admin, path: '/drive?box=company' },
    { name: 'new', as: trader.employee, path: '/drive/new' },
    { name: 'bid', as: trader.manager, path: bid },
    { name: 'subfolder', as: trader.manager, path: `/drive/${idOf('참고 도면')}` },
    { name: 'time-request', as: trader.admin, path: `/drive/${idOf('부가세 신고 자료')}` },
    ...['invite', 'activity', 'trash', 'settings'].map((name) => ({
      name,
      as: trader.admin,
      path: `${bid}/${name}`,
    })),
    { name: 'partner', as: supplier.admin, path: bid },
    { name: 'accept', as: trader.admin, path: `/drive/accept/${invite.id}` },
    { name: 'outsider', as: outsider, path: '/drive' },
    { name: 'expired', as: outsider, path: bid },
    { name: 'file-room', as: trader.employee, path: '/file-room' },
    { name: 'file-room-folder', as: trader.employee, path: forms },
    { name: 'file-room-trash', as: trader.employee, path: `${forms}/trash` },
  ];
}
