import express from 'express';
import escape from 'lodash/escape.js';
import type { Caught } from './mailbox';

const SHOWN = 200;

const withLinks = (text: string) =>
  escape(text).replace(/https?:\/\/\S+/g, '<a href="$&" target="_blank">$&</a>');

const card = ({ channel, to, subject, text, pdf }: Caught, index: number) => `
<article>
  <p class="to"><b>${channel}</b> ${escape(to)}</p>
  <h2>${escape(subject)}</h2>
  <p class="text">${withLinks(text)}</p>
  ${pdf ? `<a href="/pdf/${index}" target="_blank">Open the PDF</a>` : ''}
</article>`;

const page = (caught: Caught[], tools: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<link rel="icon" href="data:,">
<title>Pabal dev mailbox</title>
<style>
  body { max-width: 720px; margin: 0 auto; padding: 16px; font: 14px/1.5 system-ui; background: #07070f; color: #fff }
  article { margin: 8px 0; padding: 4px 16px 16px; border-radius: 12px; background: #fff; color: #14141f }
  h2 { margin: 0; font-size: 17px }
  .to { color: #5f5f6b } .to b { text-transform: uppercase }
  .text { white-space: pre-line; overflow-wrap: anywhere }
</style>
<h1>Dev mailbox</h1>
<p>Mail, SMS and faxes that Pabal sent, newest first. Nothing leaves this computer.</p>
${tools}
${caught.map(card).slice(-SHOWN).reverse().join('') || '<p>Nothing yet.</p>'}
<script>
  setInterval(async () => (await (await fetch('/count')).json()) === ${caught.length} || location.reload(), 1000);
</script>`;

/** Shows what the stand-ins caught. `tools` is markup for extra controls, whose routes the caller adds. */
export const mailboxPage = (caught: Caught[], tools = '') =>
  express()
    .get('/', (_req, res) => res.send(page(caught, tools)))
    .get('/count', (_req, res) => res.json(caught.length))
    .get('/caught', (_req, res) => res.json(caught.map((item) => ({ ...item, pdf: undefined }))))
    .get('/pdf/:index', (req, res) => res.type('pdf').send(caught[Number(req.params.index)]?.pdf));
