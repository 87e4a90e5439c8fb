/** A window event whose `detail` is a language. Screenshots switch language with it, without leaving the screen. */
export const LANGUAGE_EVENT = 'quillane:language';
