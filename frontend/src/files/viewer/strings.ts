import { defineStrings } from '@/src/i18n';

export const { useStrings, translate } = defineStrings('viewer', {
  preview: { en: 'Preview', ko: '미리보기' },
  previewOf: { en: 'Preview of {{name}}', ko: '{{name}} 미리보기' },
  download: { en: 'Download', ko: '내려받기' },
  print: { en: 'Print', ko: '인쇄' },
  preparingPrint: { en: 'Preparing to print', ko: '인쇄를 준비하고 있습니다' },
  archive: { en: 'Save to archive', ko: '문서함에 보관' },
  pageCount: { en: '{{count}} pages', enOne: '1 page', ko: '{{count}}쪽' },
  version: { en: 'Version {{version}}', ko: '버전 {{version}}' },
  olderVersion: { en: 'There is a newer version.', ko: '더 새로운 버전이 있습니다.' },
  openLatest: { en: 'Open it', ko: '최신 버전 보기' },
  outdated: {
    en: 'This file belongs to an earlier version of its document.',
    ko: '문서의 이전 버전에 있던 파일입니다.',
  },
  void: { en: 'This file belongs to a void document.', ko: '무효 처리된 문서의 파일입니다.' },
  superseded: {
    en: 'This file belongs to a document that a correction has replaced.',
    ko: '정정 문서로 대체된 문서의 파일입니다.',
  },

  page: { en: 'Page {{page}}', ko: '{{page}}쪽' },
  goToPage: { en: 'Go to page', ko: '쪽 이동' },
  pageNumber: { en: 'Page, from 1 to {{count}}', ko: '쪽 번호 (1~{{count}})' },
  noSuchPage: { en: 'There is no such page', ko: '없는 쪽입니다' },
  go: { en: 'Go', ko: '이동' },
  zoomIn: { en: 'Zoom in', ko: '확대' },
  zoomOut: { en: 'Zoom out', ko: '축소' },
  showText: { en: 'Text', ko: '텍스트' },
  showPages: { en: 'Pages', ko: '원본' },
  textOnly: { en: 'Text only', ko: '텍스트만 표시' },
  textIsCut: {
    en: 'The rest is left out. Download the file to read it all.',
    ko: '이하 내용은 생략했습니다. 전체 내용은 파일을 내려받아 확인하세요.',
  },
  noText: { en: 'This file has no text', ko: '텍스트가 없는 파일입니다' },
  noTextHint: { en: 'It is empty, or holds only pictures.', ko: '내용이 없거나 그림으로만 되어 있습니다.' },
  hancomCredit: {
    en: "This product was developed with reference to Hancom's published documents on the HWP file format.",
    ko: '본 제품은 한글과컴퓨터의 한글 문서 파일(.hwp) 공개 문서를 참고하여 개발하였습니다.',
  },
  openElsewhere: {
    en: 'It is stored unchanged. Download it and open it in its own program.',
    ko: '원본은 그대로 보관되어 있습니다. 내려받아 해당 프로그램에서 열어 보세요.',
  },

  scanTitle: { en: 'Scan to PDF', ko: 'PDF로 스캔' },
  scanText: {
    en: 'Each shot becomes a page, up to {{count}}.',
    ko: '사진 한 장이 한 쪽이 됩니다. {{count}}장까지 담을 수 있습니다.',
  },
  scanName: { en: 'Scan {{time}}', ko: '스캔 {{time}}' },
  fileName: { en: 'File name', ko: '파일 이름' },
  addPage: { en: 'Add a page', ko: '쪽 추가' },
  moveUp: { en: 'Move page {{page}} up', ko: '{{page}}쪽 위로' },
  makePdf: { en: 'Make PDF', ko: 'PDF 만들기' },
  noShots: { en: 'Add at least one page', ko: '한 쪽 이상 추가해 주세요' },
  tooManyShots: { en: 'A scan holds {{count}} pages at most', ko: '{{count}}쪽까지만 담을 수 있습니다' },
  discardTitle: { en: 'Discard this scan?', ko: '스캔을 그만둘까요?' },
  discardText: { en: 'The shots will be lost.', ko: '찍은 사진이 사라집니다.' },
  discard: { en: 'Discard', ko: '그만두기' },
});
