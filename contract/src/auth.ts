import * as z from 'zod';
import { endpoint } from './core/endpoint';
import { refusal } from './core/errors';
import { email, nothing, requiredText, rule, text } from './core/fields';
import { orgDetails, personName } from './orgs';
import { session, useCookie } from './sessions';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const INVITES_PER_DAY = 1000;
export const MIN_PASSWORD_LENGTH = 8;

export const authErrors = {
  wrongCredentials: refusal(401, 'wrong_credentials', {
    en: 'These sign-in details do not match',
    ko: '로그인 정보가 일치하지 않습니다',
  }),
  wrongCode: refusal(401, 'wrong_code', {
    en: 'This code is wrong or no longer valid. Check it, or ask for a new one',
    ko: '인증번호가 틀렸거나 만료되었습니다. 다시 확인하거나 새로 받아 주세요',
  }),
  wrongPassword: refusal(422, 'wrong_password', {
    en: 'This is not your current password',
    ko: '현재 비밀번호가 일치하지 않습니다',
  }),
  accountExists: refusal(409, 'account_exists', {
    en: 'This address already has a password. Go back and enter that one, or sign in first',
    ko: '이미 비밀번호가 있는 이메일입니다. 돌아가서 기존 비밀번호를 입력하거나 먼저 로그인해 주세요',
  }),
  alreadyMember: refusal(409, 'already_member', {
    en: 'This address is already a member, or has been invited',
    ko: '이미 구성원이거나 초대한 이메일입니다',
  }),
  notInvited: refusal(409, 'not_invited', {
    en: 'This invite has already been accepted or cancelled',
    ko: '이미 수락되었거나 취소된 초대입니다',
  }),
  tooManyInvites: refusal(429, 'too_many_invites', {
    en: `An organization can send ${INVITES_PER_DAY} invites a day. Try again tomorrow`,
    ko: `초대는 하루에 ${INVITES_PER_DAY}건까지 보낼 수 있습니다. 내일 다시 시도해 주세요`,
  }),
  badInvite: refusal(404, 'bad_invite', {
    en: 'This invite is used, expired or not valid. If you have joined, just sign in. If not, ask your admin for a new one',
    ko: '이미 사용했거나 유효하지 않은 초대입니다. 가입을 마쳤다면 로그인하고, 아니라면 관리자에게 다시 요청해 주세요',
  }),
  signInToAccept: refusal(403, 'sign_in_to_accept', {
    en: 'Sign in with the invited address to accept this invite',
    ko: '초대받은 이메일로 로그인한 뒤 수락해 주세요',
  }),
};

// Spaces are part of a password, so it is not trimmed.
const secret = z.string().normalize('NFC').max(128);
const password = secret.min(1);
const newPassword = secret.min(MIN_PASSWORD_LENGTH);

export const mailedCode = text(20).refine(
  (code) => code.length === CODE_DIGITS && /^\d+$/.test(code),
  rule({ en: 'Enter the six digits', ko: '숫자 6자리를 입력해 주세요' }),
);
const inviteCode = requiredText(300);

export const passwordSignIn = z.object({ email, password });
export const codeSignIn = z.object({ email, code: mailedCode });
export const companySignIn = z.object({
  orgCode: requiredText(20).toUpperCase(),
  loginId: requiredText(260).toLowerCase(),
  password,
});

export const newOrg = orgDetails.extend({ kind: orgDetails.shape.kind.default('company') });
export const newLogin = z.object({ email, password: newPassword });
export const founder = newLogin.extend({ name: personName, code: mailedCode });

export const authApi = {
  requestCode: endpoint({
    method: 'POST',
    path: '/auth/codes',
    summary: 'Mails a six-digit code, which replaces any earlier one. The answer is the same for any address',
    caller: 'anyone',
    input: z.object({ email }),
    output: nothing,
  }),
  login: endpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Signs in with `email, password`, with `email, code`, or with `orgCode, loginId, password`',
    caller: 'anyone',
    input: codeSignIn.extend(companySignIn.shape).partial().extend({ useCookie }),
    output: session,
  }),
  createOrg: endpoint({
    method: 'POST',
    path: '/orgs',
    summary: 'Creates an organization and its admin. Signed out, it needs `email, code, name, password`',
    caller: 'anyone',
    input: founder.partial().extend({ ...newOrg.shape, useCookie }),
    output: session,
  }),
  resetPassword: endpoint({
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Sets a password with a mailed code, signs in, and ends every other sign-in',
    caller: 'anyone',
    input: newLogin.extend({ code: mailedCode, useCookie }),
    output: session,
  }),
  passwordState: endpoint({
    method: 'GET',
    path: '/me/password',
    summary: 'Whether the user has a password. Someone who came by mailed code has none',
    caller: 'member',
    input: nothing,
    output: z.object({ isSet: z.boolean() }),
  }),
  changePassword: endpoint({
    method: 'PUT',
    path: '/me/password',
    summary: 'Changes the password and ends every other sign-in',
    caller: 'member',
    input: z.object({ currentPassword: password, password: newPassword }),
    output: nothing,
  }),
  readInvite: endpoint({
    method: 'GET',
    path: '/auth/invite',
    summary: 'What an invite code is for. Reading does not use it up',
    caller: 'anyone',
    input: z.object({ code: inviteCode }),
    output: z.object({ orgName: z.string(), name: z.string(), email: z.string(), hasPassword: z.boolean() }),
  }),
  acceptInvite: endpoint({
    method: 'POST',
    path: '/auth/accept-invite',
    summary: 'Joins and signs in. A user who has a password accepts while signed in, and keeps it',
    caller: 'anyone',
    input: z.object({ code: inviteCode, password: newPassword.optional(), useCookie }),
    output: session,
  }),
};
