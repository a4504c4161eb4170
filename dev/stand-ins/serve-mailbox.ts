import type { Context } from '@pabal/backend/core/context';
import { orgs } from '@pabal/backend/orgs/tables';
import express from 'express';
import { paperPdf } from '../demo/papers';
import { faxFromOutside } from './fax-machine';
import type { Caught } from './mailbox';
import { mailboxPage } from './mailbox-page';

const inboundFaxForm = `
<form method="post" action="/inbound-fax">
  <label>Fax to <select name="orgCode" required></select></label>
  <label>from <input name="from" value="032-555-0201" size="14"></label>
  <button>Deliver an inbound fax</button>
</form>
<script type="module">
  for (const { name, code } of await (await fetch('/organizations')).json())
    document.querySelector('[name=orgCode]').add(new Option(name, code));
</script>`;

/** The mailbox page, with a control that faxes an organization from outside. */
export const serveMailbox = (ctx: Context, caught: Caught[], port: number, host: string) =>
  mailboxPage(caught, inboundFaxForm)
    .get('/organizations', async (_req, res) => {
      res.json(await ctx.db.select({ name: orgs.name, code: orgs.code }).from(orgs).orderBy(orgs.createdAt));
    })
    .post('/inbound-fax', express.urlencoded(), async (req, res) => {
      const { orgCode, from } = req.body as { orgCode: string; from: string };
      const pdf = await paperPdf('팩스 수신 시험', ['This page came from the dev mailbox.'], from);
      const to = await faxFromOutside(ctx, orgCode, from, pdf);
      if (to) caught.push({ channel: 'fax', to, pdf, text: '', subject: `Inbound fax from ${from}` });
      res.redirect(303, '/');
    })
    .listen(port, host);
