import type * as z from 'zod';
import type { Language, Localized } from './language';

const required = { en: 'Fill this in', ko: '필수 항목입니다' };
const invalid = { en: 'This value is not valid', ko: '올바른 값이 아닙니다' };

function tooSmall(origin: string, min: number): Localized {
  if (origin === 'array') return { en: `Add at least ${min}`, ko: `${min}개 이상 추가해 주세요` };
  if (origin !== 'string') return { en: `Enter ${min} or more`, ko: `${min} 이상으로 입력해 주세요` };
  return min === 1 ? required : { en: `Use at least ${min} characters`, ko: `${min}자 이상 입력해 주세요` };
}

function tooBig(origin: string, max: number): Localized {
  if (origin === 'array') return { en: `Add no more than ${max}`, ko: `${max}개까지 추가할 수 있습니다` };
  if (origin !== 'string') return { en: `Enter ${max} or less`, ko: `${max} 이하로 입력해 주세요` };
  return { en: `Use no more than ${max} characters`, ko: `${max}자까지 입력할 수 있습니다` };
}

function describe(issue: z.core.$ZodRawIssue): Localized {
  if (issue.code === 'custom') return (issue.params?.message as Localized | undefined) ?? invalid;
  if (issue.input === undefined || issue.input === null || issue.input === '') return required;
  if (issue.code === 'too_small') return tooSmall(issue.origin, Number(issue.minimum));
  if (issue.code === 'too_big') return tooBig(issue.origin, Number(issue.maximum));
  return invalid;
}

/** Parse options that make a form and the server word a broken rule alike. */
export const issuesIn = (language: Language) => ({
  error: (issue: z.core.$ZodRawIssue) => describe(issue)[language],
});
