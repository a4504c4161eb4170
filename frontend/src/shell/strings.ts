import { defineStrings } from '@/src/i18n';

export const { useStrings, translate } = defineStrings('shell', {
  navigation: { en: 'Main menu', ko: '주 메뉴' },
  home: { en: 'Home', ko: '홈' },
  notices: { en: 'Notices', ko: '공지사항' },
  messages: { en: 'Messages', ko: '쪽지' },
  work: { en: 'Work', ko: '업무' },
  approvals: { en: 'Approvals', ko: '전자결재' },
  tasks: { en: 'Task orders', ko: '업무지시' },
  workLogs: { en: 'Work log', ko: '업무일지' },
  schedule: { en: 'Schedule', ko: '일정' },
  salesProgress: { en: 'Sales Progress', ko: '영업현황' },
  documents: { en: 'Documents', ko: '문서' },
  archive: { en: 'Archive', ko: '문서함' },
  transfers: { en: 'Transfers', ko: '공문 수발신' },
  drive: { en: 'Web drive', ko: '웹하드' },
  fileRoom: { en: 'File room', ko: '자료실' },
  more: { en: 'More', ko: '더보기' },
  communities: { en: 'Community', ko: '커뮤니티' },
  faxSms: { en: 'Fax & SMS', ko: '팩스·문자' },
  contacts: { en: 'Contacts', ko: '주소록' },
  members: { en: 'Members', ko: '구성원' },
  departments: { en: 'Departments', ko: '부서' },
  fold: { en: 'Fold the menu', ko: '메뉴 접기' },
  unfold: { en: 'Unfold the menu', ko: '메뉴 펼치기' },
  removed: { en: 'You are no longer a member of {{name}}', ko: '더 이상 {{name}}의 구성원이 아닙니다' },
  notFound: { en: 'There is no such page', ko: '페이지를 찾을 수 없습니다' },
  goHome: { en: 'Go to Home', ko: '홈으로' },
});

export type ShellString = Parameters<ReturnType<typeof useStrings>>[0];
