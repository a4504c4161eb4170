import { defineStrings } from '@/src/i18n';

export const { useStrings } = defineStrings('drive-activity', {
  activity: { en: 'Activity', ko: '활동 기록' },
  seeAll: { en: 'See all', ko: '전체 보기' },
  none: { en: 'No activity yet', ko: '아직 활동 기록이 없습니다' },
  noneHint: {
    en: 'Uploads, downloads and changes appear here as they happen.',
    ko: '파일을 올리거나 내려받으면 바로 여기에 기록됩니다.',
  },
  search: { en: 'Search by file name', ko: '파일 이름으로 검색' },
  person: { en: 'Person', ko: '사용자' },
  everyone: { en: 'Everyone', ko: '모든 사용자' },
  action: { en: 'Action', ko: '작업' },
  anyAction: { en: 'Any action', ko: '모든 작업' },
  from: { en: 'From', ko: '시작일' },
  to: { en: 'To', ko: '종료일' },
  what: { en: 'File or partner', ko: '파일·거래처' },
  when: { en: 'When', ko: '일시' },
  oneFile: { en: 'One file only', ko: '선택한 파일만' },
  export: { en: 'Export', ko: '엑셀 저장' },
});
