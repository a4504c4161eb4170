import type { Localized } from '@pabal/contract/core/language';
import dayjs from 'dayjs';
import mapValues from 'lodash/mapValues.js';
import type { Staff } from '../core/actor';
import { drawPdf } from '../core/pdf';
import type { readDocument } from './read';
import type { Version } from './version-store';

type Document = Awaited<ReturnType<typeof readDocument>>;
type Line = [label: string, value: string | null | undefined];

const LABEL_WIDTH = 90;
const PADDING = 6;
const inks = { text: '#14141F', label: '#55555F', rule: '#C8C8D0', warning: '#C01818' };

const words = {
  heading: { en: 'Document record', ko: '문서 기록지' },
  number: { en: 'Number', ko: '문서번호' },
  intakeNumber: { en: 'Intake number', ko: '접수번호' },
  title: { en: 'Title', ko: '제목' },
  type: { en: 'Type', ko: '종류' },
  date: { en: 'Document date', ko: '문서 일자' },
  tags: { en: 'Tags', ko: '태그' },
  sender: { en: 'Sender', ko: '발신처' },
  senderNumber: { en: "Sender's number", ko: '발신 문서번호' },
  registered: { en: 'Registered', ko: '등록' },
  retention: { en: 'Retention', ko: '보존 기간' },
  permanent: { en: 'Permanent', ko: '영구' },
  version: { en: 'Version', ko: '버전' },
  current: { en: 'current', ko: '현재 버전' },
  earlier: { en: 'an earlier version', ko: '이전 버전' },
  file: { en: 'Main file', ko: '본문 파일' },
  attachment: { en: 'Attachment', ko: '첨부파일' },
  history: { en: 'Version history', ko: '버전 이력' },
  restored: { en: 'Restored from version', ko: '복원한 버전:' },
  void: { en: 'This document is void', ko: '무효 처리된 문서입니다' },
  superseded: { en: 'The sender has replaced this with a correction', ko: '정정 문서로 대체된 문서입니다' },
  printed: { en: 'Printed', ko: '출력' },
  alone: {
    en: "The file's contents cannot be printed here. Download it and open it in its own program.",
    ko: '이 파일의 내용은 여기서 인쇄할 수 없습니다. 내려받아 해당 프로그램에서 열어 주세요.',
  },
} satisfies Record<string, Localized>;

function drawLines(pdf: PDFKit.PDFDocument, lines: Line[]) {
  const { left, right } = pdf.page.margins;
  const end = pdf.page.width - right;
  const width = end - left - LABEL_WIDTH;
  const rule = () => pdf.moveTo(left, pdf.y).lineTo(end, pdf.y).lineWidth(0.5).stroke(inks.rule);

  pdf.font('regular').fontSize(9);
  rule();
  for (const [label, value] of lines) {
    if (!value) continue;
    if (pdf.y + pdf.heightOfString(value, { width }) + 2 * PADDING > pdf.page.maxY()) pdf.addPage();
    const top = pdf.y + PADDING;
    pdf.fillColor(inks.label).text(label, left, top, { width: LABEL_WIDTH });
    pdf.fillColor(inks.text).text(value, left + LABEL_WIDTH, top, { width });
    pdf.y += PADDING;
    rule();
  }
  pdf.x = left;
  pdf.moveDown(1.5);
}

function drawWarning(pdf: PDFKit.PDFDocument, heading: string, text: string) {
  pdf.font('bold').fontSize(14).fillColor(inks.warning).text(heading);
  pdf.font('regular').fontSize(10).text(text).moveDown();
}

/** A sheet that says what a printout is: its number, details, hashes and history. */
export function drawRecordSheet(
  document: Document,
  history: Version[],
  reader: Staff,
  { at, isAlone }: { at: Date; isAlone: boolean },
) {
  const t = mapValues(words, (text) => text[reader.language]);
  const signed = (name: string, instant: Date) =>
    `${name} · ${dayjs(instant).tz(reader.timeZone).format('YYYY-MM-DD HH:mm')}`;
  const described = ({ name, sha256 }: Version['file']) => `${name}\nSHA-256 ${sha256}`;
  const { received, voided, correction, version, latestVersion } = document;

  const details: Line[] = [
    [received ? t.intakeNumber : t.number, document.docNumber],
    [t.title, document.title],
    [t.version, `${version} / ${latestVersion} (${version === latestVersion ? t.current : t.earlier})`],
    [t.type, document.type],
    [t.date, document.date],
    [t.tags, document.tags.join(', ')],
    [t.sender, received?.senderName],
    [t.senderNumber, received?.senderNumber],
    [t.registered, signed(document.author.name, document.createdAt)],
    [t.retention, t.permanent],
    [t.file, described(document.file)],
    ...document.attachments.map((file): Line => [t.attachment, described(file)]),
  ];
  const versions = history.map(({ version, author, createdAt, restoredFrom, note, file }): Line => [
    `${t.version} ${version}`,
    [signed(author.name, createdAt), restoredFrom && `${t.restored} ${restoredFrom}`, note, described(file)]
      .filter(Boolean)
      .join('\n'),
  ]);

  const printedBy = `${t.printed}: ${signed(reader.name, at)} (${reader.timeZone})`;

  return drawPdf((pdf) => {
    pdf.fontSize(10).fillColor(inks.label).text(reader.orgName);
    pdf.font('bold').fontSize(20).fillColor(inks.text).text(t.heading);
    pdf.font('regular').fontSize(9).fillColor(inks.label).text(printedBy).moveDown();
    if (voided) drawWarning(pdf, t.void, `${voided.reason}\n${signed(voided.by.name, voided.at)}`);
    if (correction) drawWarning(pdf, t.superseded, signed(correction.senderName, correction.at));
    if (isAlone) pdf.font('regular').fontSize(10).fillColor(inks.text).text(t.alone).moveDown();

    drawLines(pdf, details);
    pdf.font('bold').fontSize(13).text(t.history).moveDown(0.4);
    drawLines(pdf, versions);
  });
}
