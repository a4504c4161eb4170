import type { Localized } from './language';

/** A reason to refuse a request. One with figures or names in it is a function that returns this. */
export interface ErrorSpec extends Localized {
  status: number;
  code: string;
}

export interface ErrorBody {
  error: { code: string; message: string; fields?: Record<string, string> };
}

export const refusal = (status: number, code: string, message: Localized): ErrorSpec => ({
  status,
  code,
  ...message,
});

export const errors = {
  malformed: refusal(400, 'malformed', {
    en: 'The request could not be read',
    ko: '요청을 읽을 수 없습니다',
  }),
  signedOut: refusal(401, 'signed_out', { en: 'Sign in to continue', ko: '로그인이 필요합니다' }),
  forbidden: refusal(403, 'forbidden', { en: 'You are not allowed to do this', ko: '권한이 없습니다' }),
  notFound: refusal(404, 'not_found', {
    en: 'This item does not exist, or is not shared with you',
    ko: '항목이 없거나 열람 권한이 없습니다',
  }),
  stale: refusal(409, 'stale', {
    en: 'Someone changed this a moment ago. Check it and try again',
    ko: '방금 다른 사람이 변경했습니다. 확인 후 다시 시도해 주세요',
  }),
  tooLarge: refusal(413, 'too_large', { en: 'The request is too large', ko: '요청 크기가 너무 큽니다' }),
  invalid: refusal(422, 'invalid', { en: 'Check what you entered', ko: '입력한 내용을 확인해 주세요' }),
  savedEarlier: refusal(409, 'saved_earlier', {
    en: 'An earlier attempt went through, without your later changes. Check it before you submit this as well',
    ko: '앞선 시도가 수정 전 내용으로 이미 처리되었습니다. 그 내용을 먼저 확인한 뒤 다시 제출하세요',
  }),
  tooManyAttempts: refusal(429, 'too_many_attempts', {
    en: 'Too many attempts. Wait a while and try again',
    ko: '시도 횟수가 너무 많습니다. 잠시 후 다시 시도해 주세요',
  }),
  internal: refusal(500, 'internal', {
    en: 'Something went wrong on the server. Try again',
    ko: '서버에 문제가 생겼습니다. 다시 시도해 주세요',
  }),
  diskFull: refusal(507, 'disk_full', {
    en: 'The server has no room left for files. Tell its operator',
    ko: '서버에 파일을 저장할 공간이 없습니다. 운영자에게 알려 주세요',
  }),
  unavailable: refusal(503, 'unavailable', {
    en: 'The service is unavailable for a moment. Try again',
    ko: '잠시 서비스를 이용할 수 없습니다. 다시 시도해 주세요',
  }),
};
