export const screens = ({ demo }) => [
  { name: 'home', as: demo.trader.manager, path: '/' },
  { name: 'not-found', as: undefined, path: '/no-such-page' },
];
