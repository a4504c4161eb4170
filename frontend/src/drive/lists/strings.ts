import { defineStrings } from '@/src/i18n';

export const { useStrings } = defineStrings('drive-lists', {
  ours: { en: 'Our folders', ko: '우리 폴더' },
  received: { en: 'Shared with me', ko: '공유받은 폴더' },
  company: { en: 'All shares', ko: '외부 공유 현황' },
  deleted: { en: 'Deleted', ko: '삭제한 폴더' },
  searchFolders: { en: 'Search folders', ko: '폴더 검색' },
  searchShares: { en: 'Search by folder or company', ko: '폴더나 회사로 검색' },
  anyState: { en: 'All', ko: '전체' },

  noFolders: { en: 'No shared folders yet', ko: '아직 공유 폴더가 없습니다' },
  noFoldersHint: {
    en: 'Make one to exchange files with outside companies.',
    ko: '공유 폴더를 만들어 거래처와 파일을 주고받으세요.',
  },
  receivedNone: { en: 'Nothing is shared with you yet', ko: '아직 공유받은 폴더가 없습니다' },
  receivedHint: {
    en: 'Folders that other companies share with {{email}} appear here.',
    ko: '다른 회사가 {{email}} 주소로 공유한 폴더가 여기에 표시됩니다.',
  },
  companyNone: { en: 'Nothing is shared outside the company', ko: '외부에 공유한 폴더가 없습니다' },
  companyHint: {
    en: 'Every partner that anyone in the company invites appears here.',
    ko: '구성원이 초대한 거래처가 모두 여기에 표시됩니다.',
  },
  noDeleted: { en: 'No deleted folders', ko: '삭제한 폴더가 없습니다' },
  noDeletedHint: {
    en: 'A deleted shared folder can be restored here for {{count}} days.',
    ko: '삭제한 공유 폴더는 {{count}}일 동안 여기서 복원할 수 있습니다.',
  },
  restore: { en: 'Restore', ko: '복원' },
  restored: {
    en: 'Restored. Its partners need a new invite',
    ko: '복원했습니다. 거래처는 다시 초대해야 합니다',
  },

  folder: { en: 'Folder', ko: '폴더' },
  partner: { en: 'Partner', ko: '거래처' },
  partners: { en: 'Partners', ko: '거래처' },
  state: { en: 'State', ko: '상태' },
  expiry: { en: 'Expiry', ko: '공유 기한' },
  lastActivity: { en: 'Last activity', ko: '최근 활동' },
  andOthers: { en: '{{names}} and {{count}} more', ko: '{{names}} 외 {{count}}곳' },
  notShared: { en: 'Not shared', ko: '공유 전' },
  closed: { en: 'Closed', ko: '마감' },
  newFiles: { en: 'New files', ko: '새 파일' },
  timeRequest: { en: 'Time requested', ko: '연장 요청' },

  newFolder: { en: 'New shared folder', ko: '공유 폴더 만들기' },
  add: { en: 'New folder', ko: '새 폴더' },
  settings: { en: 'Folder settings', ko: '폴더 설정' },
  create: { en: 'Create', ko: '만들기' },
  name: { en: 'Folder name', ko: '폴더 이름' },
  inCompany: { en: 'In our company', ko: '사내 공개 범위' },
  alwaysOpen: {
    en: 'It is always open to {{name}} and the admins.',
    ko: '{{name}} 님과 관리자는 언제나 열 수 있습니다.',
  },
  companyWide: { en: 'Open to the whole company', ko: '회사 전체에 공개' },
  colleagues: { en: 'Colleagues', ko: '구성원' },
  departments: { en: 'Departments', ko: '부서' },
  amongPartners: { en: 'Among partners', ko: '거래처 간 공개' },
  apart: { en: 'Keep them apart', ko: '거래처별 비공개' },
  together: { en: 'Everybody sees everything', ko: '모든 거래처에 공개' },
  apartHint: {
    en: 'Each partner’s uploads stay between you and them, as a bid needs.',
    ko: '거래처가 올린 파일은 우리 회사와 그 거래처만 봅니다. 입찰에 알맞습니다.',
  },
  togetherHint: {
    en: 'Partners see each other’s uploads and names, as in a joint project.',
    ko: '거래처끼리 서로 올린 파일과 이름을 봅니다. 공동 작업에 알맞습니다.',
  },
  fixedLater: {
    en: 'This cannot be changed once the folder exists.',
    ko: '이 설정은 폴더를 만든 뒤에는 바꿀 수 없습니다.',
  },
});
