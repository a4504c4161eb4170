import { CODE_MINUTES } from '@pabal/contract/auth';
import { INVITE_DAYS } from '@pabal/contract/orgs';
import type { Staff } from '../core/actor';
import type { Letter } from '../core/mail/letter';

type Wording = Omit<Letter, 'to' | 'language'>;

export const codeLetter = (code: string): Wording => ({
  subject: { en: `${code} is your Pabal code`, ko: `[파발] 인증번호 ${code}` },
  paragraphs: [
    {
      en: `Enter ${code} within ${CODE_MINUTES} minutes. It works once.`,
      ko: `인증번호는 ${code}입니다. ${CODE_MINUTES}분 안에 입력해 주세요. 한 번만 사용할 수 있습니다.`,
    },
    {
      en: 'Tell it to nobody. If you did not ask for it, you can ignore this mail.',
      ko: '인증번호는 다른 사람에게 알려 주지 마세요. 요청하신 적이 없다면 이 메일은 무시하셔도 됩니다.',
    },
  ],
});

export const inviteLetter = ({ name, orgName }: Staff, publicUrl: string, code: string): Wording => ({
  subject: { en: `Join ${orgName} on Pabal`, ko: `[파발] ${orgName}에서 구성원으로 초대했습니다` },
  paragraphs: [
    {
      en: `${name} invites you to join ${orgName}. The invite lasts ${INVITE_DAYS} days. It signs you in, so do not forward it.`,
      ko: `${name} 님이 ${orgName}의 구성원으로 초대했습니다. 초대는 ${INVITE_DAYS}일 동안 유효합니다. 본인 계정으로 로그인되는 메일이므로 다른 사람에게 전달하지 마세요.`,
    },
    {
      en: 'In the phone app, choose "I have an invite code" and paste this:',
      ko: '휴대폰 앱에서는 "초대 코드 입력"을 누르고 아래 코드를 붙여 넣으세요.',
    },
    code,
  ],
  action: { label: { en: 'Accept the invite', ko: '초대 수락' }, url: `${publicUrl}/invite/${code}` },
});
