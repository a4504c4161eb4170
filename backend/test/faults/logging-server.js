import { appendFileSync } from 'node:fs';
import { serve } from '../../dist/serve.js';

// The production build, with a carrier whose record of what it sent outlives a kill.
const sms = {
  numberOf: async () => '+8223456789',
  async send({ to, text }) {
    appendFileSync(process.env.SENT_LOG, `${text} ${to}\n`);
    return { status: 'delivered', providerId: `${text} ${to}` };
  },
};

await serve({ carriers: { sms } });
