import type { Localized } from '@pabal/contract/core/language';
import { timeZoneLabel } from '@pabal/contract/drive/shares';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { spellDay, type Letter } from '../core/mail/letter';
import { type Parties } from './parties';
import { linkOf } from './share-views';

export type Addressed = Pick<
  Parties,
  'id' | 'folderName' | 'hostName' | 'timeZone' | 'partnerEmail' | 'language' | 'expiresOn' | 'replyTo'
>;

function deadlineOf({ expiresOn, timeZone }: Addressed): Localized {
  if (!expiresOn) return { en: 'The share has no end date.', ko: '공유 기한은 없습니다.' };
  const day = spellDay(expiresOn);
  const zone = timeZoneLabel(timeZone);
  return {
    en: `The folder is open until the end of ${day.en}, ${zone.en}.`,
    ko: `공유 기한: ${day.ko} 23:59까지 (${zone.ko})`,
  };
}

const letterTo = (
  ctx: Context,
  share: Addressed,
  subject: Localized,
  opening: Localized | string = '',
  ...more: Letter['paragraphs']
): Letter => ({
  to: share.partnerEmail,
  replyTo: share.replyTo ?? undefined,
  language: share.language,
  subject,
  paragraphs: [opening, deadlineOf(share), ...more],
  action: { label: { en: 'Open the folder', ko: '폴더 열기' }, url: linkOf(ctx, share.id) },
  about: { check: 'shareNotice', id: share.id },
});

const contactOf = ({ name, email }: Actor): Localized => ({
  en: `Questions go to ${name} (${email}).`,
  ko: `문의: ${name} (${email})`,
});

export function inviteLetter(
  ctx: Context,
  sender: Actor,
  share: Omit<Addressed, 'replyTo'> & Pick<Parties, 'note' | 'canUpload'>,
) {
  const { hostName, folderName, canUpload } = share;
  return letterTo(
    ctx,
    { ...share, replyTo: sender.email },
    {
      en: `${hostName} shared “${folderName}” with you`,
      ko: `[${hostName}] ‘${folderName}’ 폴더를 공유합니다`,
    },
    {
      en: `${sender.name} of ${hostName} invites you to the folder “${folderName}”, where you can ${canUpload ? 'download and upload' : 'download'} files.`,
      ko: `${hostName}의 ${sender.name} 님이 ‘${folderName}’ 폴더에 초대했습니다. 파일을 ${canUpload ? '내려받고 올릴' : '내려받을'} 수 있습니다.`,
    },
    share.note,
    {
      en: 'You need no app or password: a code sent to this address lets you in.',
      ko: '앱 설치나 회원가입 없이, 이 주소로 받는 인증번호만으로 열 수 있습니다.',
    },
    contactOf(sender),
  );
}

export const newDeadlineLetter = (ctx: Context, share: Addressed) =>
  letterTo(ctx, share, {
    en: `${share.hostName} changed the deadline of “${share.folderName}”`,
    ko: `[${share.hostName}] ‘${share.folderName}’ 폴더의 공유 기한이 변경되었습니다`,
  });

export const endingLetter = (ctx: Context, share: Addressed) =>
  letterTo(
    ctx,
    share,
    {
      en: `“${share.folderName}”, shared by ${share.hostName}, ends soon`,
      ko: `[${share.hostName}] ‘${share.folderName}’ 폴더의 공유가 곧 만료됩니다`,
    },
    {
      en: 'Download and upload what you need before the share ends.',
      ko: '필요한 파일은 만료 전에 주고받으시기 바랍니다.',
    },
  );

export const pleaseDownloadLetter = (ctx: Context, sender: Actor, share: Addressed, fileName: string) =>
  letterTo(
    ctx,
    { ...share, replyTo: sender.email },
    {
      en: `${share.hostName} asks you to download the latest “${fileName}”`,
      ko: `[${share.hostName}] ‘${fileName}’ 최신본을 내려받아 주세요`,
    },
    {
      en: `${sender.name} reminds you that you have not downloaded the latest version of “${fileName}” in “${share.folderName}”.`,
      ko: `‘${share.folderName}’ 폴더의 ‘${fileName}’ 최신본을 아직 내려받지 않으셔서 ${sender.name} 님이 확인을 요청했습니다.`,
    },
    contactOf(sender),
  );
