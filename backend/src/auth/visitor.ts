import type { Language } from '@pabal/contract/core/language';
import type { Actor } from '../core/actor';
import { languageOf } from '../core/http/language';
import type { Http } from '../core/http/route';

/** Whoever calls an endpoint that needs no sign-in. */
export interface Visitor {
  actor?: Actor;
  ip: string;
  language: Language;
}

export const visitorOf = (actor: Actor | undefined, { req }: Http): Visitor => ({
  actor,
  ip: req.ip ?? '',
  language: languageOf(req),
});
