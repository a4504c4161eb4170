import { defineStrings } from '@/src/i18n';

export const { useStrings, translate } = defineStrings('notifications', {
  notifications: { en: 'Notifications', ko: '알림' },
  bell: { en: 'Notifications, {{count}} unread', ko: '알림, 읽지 않은 알림 {{count}}건' },
  open: { en: 'Open', ko: '열기' },
  unread: { en: 'New', ko: '새 알림' },
  markAllRead: { en: 'Mark all read', ko: '모두 읽음' },
  none: { en: 'No notifications yet', ko: '아직 알림이 없습니다' },
  noneHint: {
    en: 'What arrives for you, or waits for you, shows up here.',
    ko: '새로 도착했거나 처리할 일이 생기면 여기에 표시됩니다.',
  },
  settings: { en: 'Notification settings', ko: '알림 설정' },
  settingsHint: {
    en: 'A kind that is off gives no notification or push. The items themselves still arrive.',
    ko: '끈 항목은 알림과 푸시가 오지 않습니다. 쪽지나 문서 자체는 그대로 도착합니다.',
  },
  deniedOnPhone: {
    en: 'Notifications are off. To turn them on, open Settings, choose Notifications, and allow them for Pabal.',
    ko: '알림이 꺼져 있습니다. 휴대폰 설정의 알림 메뉴에서 파발의 알림을 허용해 주세요.',
  },
  deniedInBrowser: {
    en: 'Notifications are off. To turn them on, open the site settings beside the address bar and allow Notifications.',
    ko: '알림이 꺼져 있습니다. 주소창 옆의 사이트 설정에서 알림을 허용해 주세요.',
  },
  undecided: {
    en: 'Allow notifications to hear of new work while Pabal is in the background.',
    ko: '알림을 허용하면 다른 화면을 보는 중에도 새 소식을 받을 수 있습니다.',
  },
  allow: { en: 'Allow', ko: '허용' },
  openSettings: { en: 'Open Settings', ko: '설정 열기' },

  message: { en: 'Messages', ko: '쪽지' },
  notice: { en: 'Notices', ko: '공지사항' },
  approval: { en: 'Approvals', ko: '전자결재' },
  task: { en: 'Task orders', ko: '업무지시' },
  workLog: { en: 'Work log', ko: '업무일지' },
  schedule: { en: 'Schedule', ko: '일정' },
  drive: { en: 'Web drive', ko: '웹하드' },
  transfer: { en: 'Transfers', ko: '공문 수발신' },
  community: { en: 'Community', ko: '커뮤니티' },
  fax: { en: 'Fax & SMS', ko: '팩스·문자' },
});
