export const screens = ({ demo: { trader, outsider } }) => [
  { name: 'home', as: trader.manager, path: '/' },
  { name: 'outsider', as: outsider, path: '/' },
  { name: 'handover', as: trader.admin, path: `/members/${trader.manager.memberId}/remove` },
  { name: 'not-found', as: undefined, path: '/no-such-page' },
];
