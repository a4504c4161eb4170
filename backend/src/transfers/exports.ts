import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { transfersApi } from '@pabal/contract/transfers';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { describeContent, sendCsv } from '../core/http/attachment';
import type { Http } from '../core/http/route';
import { findSent } from './policy';
import { compileReport, type Report } from './report';
import { drawReport } from './report-pdf';

const exporting =
  (send: (report: Report, res: Http['res']) => Promise<unknown>) =>
  async (
    ctx: Context,
    actor: Staff,
    input: ParsedInputOf<typeof transfersApi.exportList>,
    { req, res }: Http,
  ) => {
    const transfer = await findSent(ctx, actor, input.id);
    if (req.method === 'HEAD') res.end();
    else
      await send(await compileReport(ctx, transfer, input.language ?? actor.language, actor.timeZone), res);
  };

export const exportList = exporting(({ words, fileStem, lines }, res) =>
  sendCsv(res, `${fileStem} ${words.list}.csv`, [
    [words.recipient, words.email, words.sentAt, words.state, words.who, words.when],
    ...lines.map(({ name, email, sentAt, state, who, when }) => [name, email, sentAt, state, who, when]),
  ]),
);

export const exportReport = exporting(async (report, res) => {
  const pdf = await drawReport(report);
  describeContent(res, `${report.fileStem} ${report.words.report}.pdf`, 'application/pdf');
  res.end(pdf);
});
