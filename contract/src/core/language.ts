export const languages = ['ko', 'en'] as const;
export type Language = (typeof languages)[number];

/** One text in both languages, written side by side so that neither can be forgotten. */
export type Localized = Record<Language, string>;
