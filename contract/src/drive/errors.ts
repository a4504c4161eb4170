import { refusal } from '../core/errors';
import { MAX_DEPTH, MAX_INVITES_PER_DAY, MAX_ZIP_ITEMS } from './limits';

const zipItems = MAX_ZIP_ITEMS.toLocaleString('en');
const dailyInvites = MAX_INVITES_PER_DAY.toLocaleString('en');

export const driveErrors = {
  expired: refusal(403, 'share_expired', { en: 'This share has expired', ko: '공유 기간이 만료되었습니다' }),
  revoked: refusal(403, 'share_revoked', { en: 'This share has been revoked', ko: '공유가 해제되었습니다' }),
  downloadOnly: refusal(403, 'download_only', {
    en: 'This share does not allow uploads',
    ko: '파일을 올릴 권한이 없는 공유입니다',
  }),
  holdsOthersFiles: refusal(403, 'holds_others_files', {
    en: 'This folder holds files that other people uploaded',
    ko: '다른 사람이 올린 파일이 들어 있는 폴더입니다',
  }),
  nameTaken: (name: string) =>
    refusal(409, 'name_taken', {
      en: `The folder already holds something named “${name}”`,
      ko: `폴더에 같은 이름이 이미 있습니다: ${name}`,
    }),
  alreadyInvited: (emails: string[]) =>
    refusal(409, 'already_invited', {
      en: `Already invited: ${emails.join(', ')}`,
      ko: `이미 초대한 주소입니다: ${emails.join(', ')}`,
    }),
  alreadyHost: (emails: string[]) =>
    refusal(409, 'already_host', {
      en: `Already has this folder as one of your company: ${emails.join(', ')}`,
      ko: `이미 이 폴더를 열 수 있는 사내 구성원입니다: ${emails.join(', ')}`,
    }),
  heldByAnotherCompany: refusal(409, 'share_held_by_another_company', {
    en: 'This share holds files of the company that you first accepted it for. Open it as a member of that company, or ask for an invite to another address',
    ko: '처음 수락한 회사의 파일이 남아 있는 공유입니다. 그 회사 소속으로 열거나, 다른 이메일 주소로 초대를 요청하세요',
  }),
  shareEnded: refusal(409, 'share_ended', {
    en: 'This share has ended. Invite the partner again',
    ko: '이미 끝난 공유입니다. 거래처를 다시 초대해 주세요',
  }),
  privateToAnother: refusal(409, 'private_to_another', {
    en: 'What is private to one partner cannot go into another partner’s folder, even from the trash',
    ko: '한 거래처 전용 항목은 휴지통에 있더라도 다른 거래처 전용 폴더로 옮길 수 없습니다',
  }),
  nothingIsPrivate: refusal(422, 'nothing_is_private', {
    en: 'Every partner sees everything in this shared folder',
    ko: '모든 거래처가 모든 파일을 보는 공유 폴더입니다',
  }),
  intoItself: refusal(422, 'into_itself', {
    en: 'A folder cannot be moved into itself',
    ko: '폴더를 그 폴더 안으로 옮길 수 없습니다',
  }),
  topLevelOnly: refusal(422, 'top_level_only', {
    en: 'Only a top-level folder of the web drive can be shared',
    ko: '웹하드의 최상위 폴더만 공유할 수 있습니다',
  }),
  tooDeep: refusal(422, 'too_deep', {
    en: `Folders can be nested ${MAX_DEPTH} deep at most`,
    ko: `폴더는 ${MAX_DEPTH}단계까지 만들 수 있습니다`,
  }),
  zipTooLarge: refusal(422, 'zip_too_large', {
    en: `A zip can hold ${zipItems} files and folders at most`,
    ko: `한 번에 ${zipItems}개까지 압축할 수 있습니다`,
  }),
  tooManyInvites: refusal(429, 'too_many_invites', {
    en: `An organization can send ${dailyInvites} invites a day. Try again tomorrow`,
    ko: `초대는 조직마다 하루 ${dailyInvites}건까지 보낼 수 있습니다. 내일 다시 시도해 주세요`,
  }),
  justReminded: refusal(429, 'just_reminded', {
    en: 'They were reminded of this file less than an hour ago',
    ko: '이 파일은 한 시간 안에 이미 알림을 보냈습니다',
  }),
};
