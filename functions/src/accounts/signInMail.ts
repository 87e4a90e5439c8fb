import { BRAND } from '../../../core/brand';
import { MINUTE_MS } from '../../../core/durations';
import type { Language } from '../../../core/schemas/fields';
import { SIGN_IN } from '../../../core/signIn';
import { createTranslator } from '../i18n/createTranslator';
import { renderMail } from '../mail/renderMail';
import type { Mail } from '../server/parts';

const STRINGS = {
  en: {
    subject: 'Your {{appName}} sign-in code',
    introduction: 'Your sign-in code:',
    validity: 'It works once, for {{minutes}} minutes. Do not share it or forward this e-mail.',
    link: 'Sign in without the code',
    footnote: 'If you did not ask for a code, you can ignore this e-mail.',
  },
  ru: {
    subject: 'Код для входа в {{appName}}',
    introduction: 'Ваш код для входа:',
    validity:
      'Код одноразовый и действует {{minutes}} минут. Никому не сообщайте его и не пересылайте это письмо.',
    link: 'Войти без кода',
    footnote: 'Если вы не запрашивали код, просто не обращайте внимания на это письмо.',
  },
};

interface SignInMailContent {
  email: string;
  language: Language;
  code: string;
  linkUrl: string;
}

export function renderSignInMail({ email, language, code, linkUrl }: SignInMailContent): Mail {
  const t = createTranslator(STRINGS, language);
  return renderMail({
    to: email,
    language,
    subject: t('subject', { appName: BRAND.name }),
    blocks: [
      { type: 'paragraph', text: t('introduction') },
      { type: 'code', text: code },
      { type: 'paragraph', text: t('validity', { minutes: SIGN_IN.codeLifetimeMs / MINUTE_MS }) },
      { type: 'link', text: t('link'), url: linkUrl },
      { type: 'footnote', text: t('footnote') },
    ],
  });
}
