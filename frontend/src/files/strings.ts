import { defineStrings } from '@/src/i18n';

export const { useStrings, translate } = defineStrings('files', {
  addFiles: { en: 'Add files', ko: '파일 추가' },
  chooseFile: { en: 'Choose a file', ko: '파일 선택' },
  camera: { en: 'Camera', ko: '카메라' },
  photos: { en: 'Photos', ko: '사진' },
  files: { en: 'Files', ko: '파일' },
  cameraDenied: {
    en: 'Pabal may not use the camera, so choose a file instead',
    ko: '카메라 권한이 없어 파일 선택으로 대신합니다',
  },
  picturesTitle: {
    en: 'Upload {{count}} pictures',
    enOne: 'Upload the picture',
    ko: '사진 {{count}}장 올리기',
  },
  picturesText: {
    en: 'Pictures are compressed, and stay sharp enough to print on A4.',
    ko: '사진은 A4로 인쇄해도 선명한 크기로 압축해 올립니다.',
  },
  sendOriginal: { en: 'Send original', ko: '원본으로 보내기' },
  sendOriginalHint: { en: 'For drawings and stamped scans.', ko: '도면이나 날인된 스캔본에 알맞습니다.' },
  upload: { en: 'Upload', ko: '올리기' },
  uploads: { en: 'Uploads', ko: '올리는 파일' },
  uploading: { en: 'Uploading {{name}}', ko: '{{name}} 올리는 중' },
  cancelUpload: { en: 'Cancel the upload of {{name}}', ko: '{{name}} 올리기 취소' },
  cancelAll: { en: 'Cancel all', ko: '모두 취소' },
  retryAll: { en: 'Retry all', ko: '모두 다시 시도' },
  waitingElsewhere: {
    en: '{{count}} uploads wait until you switch back to their organization.',
    enOne: '1 upload waits until you switch back to its organization.',
    ko: '이전 조직으로 돌아가면 남은 파일 {{count}}개를 이어서 올립니다.',
  },
  filesLeft: { en: '{{count}} left', ko: '{{count}}개 남음' },
  filesFailed: { en: '{{count}} failed', ko: '{{count}}개 실패' },
  waitForUploads: {
    en: 'Wait for the uploads to finish, or remove them',
    ko: '파일이 모두 올라갈 때까지 기다리거나 목록에서 빼 주세요',
  },
  dropHere: { en: 'Drop files or a folder here', ko: '파일이나 폴더를 여기에 놓으세요' },
  attachments: { en: 'Attachments', ko: '첨부파일' },
  downloadName: { en: 'Download {{name}}', ko: '{{name}} 내려받기' },
  downloading: { en: 'Downloading {{name}}', ko: '{{name}} 내려받는 중' },
});
