import { defineStrings } from '@/src/i18n';

export const { useStrings } = defineStrings('notices', {
  notices: { en: 'Notices', ko: '공지사항' },
  notice: { en: 'Notice', ko: '공지' },
  newNotice: { en: 'New notice', ko: '공지 작성' },
  editNotice: { en: 'Edit notice', ko: '공지 수정' },
  empty: { en: 'No notices yet', ko: '아직 공지사항이 없습니다' },
  emptyHint: {
    en: 'What your admins announce appears here.',
    ko: '관리자가 공지를 올리면 여기에 표시됩니다.',
  },
  emptyAdminHint: {
    en: 'Post one, and see who has read it.',
    ko: '공지를 올리고 누가 읽었는지 확인해 보세요.',
  },
  title: { en: 'Title', ko: '제목' },
  body: { en: 'Body', ko: '내용' },
  pin: { en: 'Pin to the top', ko: '목록 맨 위에 고정' },
  pinned: { en: 'Pinned', ko: '고정' },
  unread: { en: 'Unread', ko: '안 읽음' },
  post: { en: 'Post', ko: '게시' },
  posted: { en: 'The notice is posted', ko: '공지를 게시했습니다' },
  deleteTitle: { en: 'Delete this notice?', ko: '공지를 삭제할까요?' },
  deleteText: {
    en: 'Its attachments and receipts go too. This cannot be undone.',
    ko: '첨부파일과 읽음 기록도 함께 삭제되며 되돌릴 수 없습니다.',
  },
  deleted: { en: 'Notice deleted', ko: '공지를 삭제했습니다' },
  edited: { en: 'Edited {{time}}', ko: '{{time}} 수정' },
  readAt: { en: 'You read it {{time}}', ko: '내가 읽은 시각 {{time}}' },
  readBy: { en: 'Read by', ko: '읽은 사람' },
});
