import type { Language } from '../../core/schemas/fields';

/** Each language is named in itself, so that its readers find it whatever language is shown. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ru: 'Русский' };
