import type { Context } from '../core/context';
import { receiveFax } from './inbound';
import { takeReport } from './outcomes';

export function connectCarriers(ctx: Context) {
  const { sms, fax } = ctx.links.carriers;
  sms?.connect?.({ report: (report) => takeReport(ctx, 'sms', report) });
  fax?.connect?.({
    report: (report) => takeReport(ctx, 'fax', report),
    receiveFax: (received) => receiveFax(ctx, received),
  });
}
