import { defineStrings } from '@/src/i18n';

export const { useStrings } = defineStrings('schedule', {
  schedule: { en: 'Schedule', ko: '일정' },
  event: { en: 'Event', ko: '일정 상세' },
  newEvent: { en: 'New event', ko: '일정 등록' },
  editEvent: { en: 'Edit event', ko: '일정 수정' },
  today: { en: 'Today', ko: '오늘' },
  previousMonth: { en: 'Previous month', ko: '이전 달' },
  nextMonth: { en: 'Next month', ko: '다음 달' },
  dayWithEvents: {
    en: '{{day}}, {{count}} events',
    enOne: '{{day}}, 1 event',
    ko: '{{day}}, 일정 {{count}}건',
  },
  emptyDay: { en: 'Nothing on this day', ko: '이 날은 일정이 없습니다' },
  emptyDayHint: { en: 'Choose another day in the calendar.', ko: '달력에서 다른 날짜를 선택해 보세요.' },
  addEvent: { en: 'Add an event', ko: '일정 추가' },
  onlyCommunity: { en: 'Showing one community’s meetings', ko: '선택한 커뮤니티의 일정만 표시합니다' },
  showAll: { en: 'Show all', ko: '전체 보기' },

  title: { en: 'Title', ko: '제목' },
  allDay: { en: 'All day', ko: '종일' },
  start: { en: 'Start', ko: '시작' },
  end: { en: 'End', ko: '종료' },
  location: { en: 'Location', ko: '장소' },
  owner: { en: 'Owner', ko: '등록자' },
  attendees: { en: 'Attendees', ko: '참석자' },
  shareWithCompany: { en: 'Share with the whole company', ko: '회사 전체에 공유' },
  privateHint: {
    en: 'A private event is seen only by you and its attendees.',
    ko: '공유하지 않은 일정은 본인과 참석자만 볼 수 있습니다.',
  },
  shared: { en: 'Shared', ko: '공유' },
  private: { en: 'Private', ko: '비공개' },
  community: { en: 'Community', ko: '커뮤니티' },
  noCommunity: { en: 'None', ko: '선택 안 함' },
  communityHint: {
    en: 'Everyone in the community sees it, your own company included.',
    ko: '우리 회사를 포함해 커뮤니티의 모든 구성원이 볼 수 있습니다.',
  },
  repeat: { en: 'Repeat', ko: '반복' },
  noRepeat: { en: 'Does not repeat', ko: '반복 안 함' },
  weekly: { en: 'Weekly', ko: '매주' },
  monthly: { en: 'Monthly', ko: '매월' },
  monthlyHint: {
    en: 'In a month too short for its date, it falls on the last day.',
    ko: '같은 날짜가 없는 달에는 말일에 표시됩니다.',
  },
  repeatUntil: { en: 'Repeat until', ko: '반복 종료일' },
  repeatUntilHint: { en: 'Leave it empty to go on without end.', ko: '비워 두면 계속 반복합니다.' },
  editsSeries: {
    en: 'Changes apply to every repeat, past ones too. The dates below are those of the first.',
    ko: '변경한 내용은 지난 일정을 포함한 반복 일정 전체에 적용됩니다. 아래 날짜는 첫 회 기준입니다.',
  },

  deleteTitle: { en: 'Delete this event?', ko: '일정을 삭제할까요?' },
  deleteText: { en: 'This cannot be undone.', ko: '삭제하면 되돌릴 수 없습니다.' },
  deleteSeriesText: {
    en: 'Every repeat goes with it. To keep the past ones, edit “Repeat until” instead.',
    ko: '반복 일정 전체가 삭제됩니다. 지난 일정을 남기려면 반복 종료일을 수정해 주세요.',
  },
  deleted: { en: 'Event deleted', ko: '일정을 삭제했습니다' },

  meetings: { en: 'Advice meetings', ko: '정기 자문 일정' },
  noMeetings: { en: 'No meetings planned', ko: '예정된 자문 일정이 없습니다' },
  calendar: { en: 'Calendar', ko: '달력 보기' },
});
