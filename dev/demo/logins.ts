export const DEMO_PASSWORD = 'pabal-demo-1234';

export const demoLogins = {
  'admin@nuri.example': 'admin of the trading company',
  'manager@nuri.example': 'its manager',
  'employee@nuri.example': 'its employee',
  'clerk@nuri.example': 'its document handler',
  'admin@saebom.example': 'admin of the supplier',
  'employee@saebom.example': 'its employee',
  'admin@mold.example': 'admin of the association',
  'admin@bareun.example': 'admin of the accounting firm',
  'consultant@bareun.example': 'its consultant',
  'partner@solo.example': 'a partner with no company',
};
