import { defineStrings } from '@/src/i18n';

export const { useStrings, translate } = defineStrings('auth', {
  language: { en: 'Language', ko: '언어' },
  email: { en: 'E-mail', ko: '이메일' },
  password: { en: 'Password', ko: '비밀번호' },
  newPassword: { en: 'New password', ko: '새 비밀번호' },
  passwordHint: { en: 'At least {{count}} characters', ko: '{{count}}자 이상' },
  showPassword: { en: 'Show what is typed', ko: '입력 내용 보기' },
  hidePassword: { en: 'Hide what is typed', ko: '입력 내용 숨기기' },

  signIn: { en: 'Sign in', ko: '로그인' },
  signInText: { en: 'Your company’s work, wherever you are.', ko: '어디서든 회사 업무를 이어 가세요.' },
  byPassword: { en: 'Password', ko: '비밀번호' },
  byCode: { en: 'Mailed code', ko: '인증번호' },
  byCompany: { en: 'Company', ko: '회사 계정' },
  orgCode: { en: 'Organization code', ko: '조직 코드' },
  loginId: { en: 'Login ID', ko: '아이디' },
  loginIdHint: {
    en: 'Usually the part of your address before the @',
    ko: '보통 이메일 주소의 @ 앞부분입니다',
  },
  forgotPassword: { en: 'Forgot your password?', ko: '비밀번호를 잊으셨나요?' },
  haveInvite: { en: 'I have an invite code', ko: '초대 코드 입력' },
  backToSignIn: { en: 'Back to sign-in', ko: '로그인으로 돌아가기' },
  backToApp: { en: 'Back to Pabal', ko: '파발로 돌아가기' },

  sendCode: { en: 'Send me a code', ko: '인증번호 받기' },
  code: { en: 'Six-digit code', ko: '인증번호 6자리' },
  codeSent: {
    en: 'We mailed a code to {{address}}. It lasts {{minutes}} minutes.',
    ko: '{{address}} 주소로 인증번호를 보냈습니다. {{minutes}}분 안에 입력해 주세요.',
  },
  continue: { en: 'Continue', ko: '계속' },
  resendCode: { en: 'Send a new code', ko: '인증번호 다시 받기' },
  codeResent: { en: 'A new code is on its way', ko: '새 인증번호를 보냈습니다' },

  signUp: { en: 'Create an organization', ko: '조직 만들기' },
  signUpText: {
    en: 'You become its admin, and can invite your colleagues next.',
    ko: '조직을 만든 분이 관리자가 되어 동료를 초대합니다.',
  },
  create: { en: 'Create', ko: '만들기' },
  yourName: { en: 'Your name', ko: '내 이름' },

  resetPassword: { en: 'Set a new password', ko: '비밀번호 재설정' },
  resetText: {
    en: 'A mailed code confirms that it is you. Your other devices are signed out.',
    ko: '이메일 인증번호로 본인을 확인합니다. 다른 기기에서는 모두 로그아웃됩니다.',
  },
  passwordSet: { en: 'Your new password is set', ko: '새 비밀번호를 설정했습니다' },

  invite: { en: 'Accept an invite', ko: '초대 수락' },
  inviteText: {
    en: 'Paste the code or the link from your invite mail.',
    ko: '초대 메일에 있는 코드나 링크를 붙여 넣으세요.',
  },
  inviteCode: { en: 'Invite code', ko: '초대 코드' },
  organization: { en: 'Organization', ko: '조직' },
  join: { en: 'Join', ko: '참여하기' },
  signInAndJoin: { en: 'Sign in and join', ko: '로그인하고 참여하기' },
  hasAccount: {
    en: 'This address already has an account. Enter its password.',
    ko: '이미 계정이 있는 이메일입니다. 기존 비밀번호를 입력해 주세요.',
  },

  share: { en: 'A folder is shared with you', ko: '공유받은 폴더가 있습니다' },
  transfer: { en: 'You have a document', ko: '공문이 도착했습니다' },
  community: { en: 'Join a community', ko: '커뮤니티에 초대받았습니다' },
  brokenLink: { en: 'This link does not work', ko: '열 수 없는 링크입니다' },
  brokenLinkText: { en: 'It is incomplete, or has been withdrawn', ko: '주소가 잘렸거나 취소된 링크입니다' },
  brokenLinkHint: {
    en: 'Open it from the mail again, or ask the sender for a new one.',
    ko: '메일에서 링크를 다시 열거나 보낸 사람에게 새로 요청해 주세요.',
  },
  sentTo: { en: 'Sent to {{address}}', ko: '받는 사람 {{address}}' },
  linkText: {
    en: 'To confirm that it is you, we mail a code to this address. You need no password or app.',
    ko: '본인 확인을 위해 위 주소로 인증번호를 보내 드립니다. 회원 가입이나 앱 설치는 필요 없습니다.',
  },
  otherAddress: {
    en: 'You are signed in as {{address}}, and this was sent to another address.',
    ko: '지금 {{address}} 계정으로 로그인되어 있습니다. 받는 사람 주소와 다릅니다.',
  },
  switchAccount: { en: 'Switch account', ko: '계정 전환' },
  openAs: {
    en: 'Choose where to open it. It stays with the one that you choose.',
    ko: '어느 소속으로 열지 선택해 주세요. 이후에는 선택한 소속에서 볼 수 있습니다.',
  },

  signOut: { en: 'Sign out', ko: '로그아웃' },
  unsentTitle: { en: 'Sign out and lose unsent work?', ko: '보내지 않은 항목이 있습니다' },
  unsentText: {
    en: '{{count}} drafts, queued sends or uploads on this device will be deleted.',
    enOne: 'One draft, queued send or upload on this device will be deleted.',
    ko: '로그아웃하면 이 기기의 임시 저장, 전송 대기, 올리는 중인 파일 {{count}}건이 삭제됩니다.',
  },
});
