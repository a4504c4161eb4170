import type { Language } from '@pabal/contract/core/language';
import type { Request } from 'express';

export const languageOf = (req: Request): Language =>
  req.acceptsLanguages('en', 'ko') === 'ko' ? 'ko' : 'en';
