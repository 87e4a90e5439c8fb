import { NOTICE_STRINGS } from './noticeStrings';

/** A guest may never have heard of the app or the sender, so their mail names the company. */
export const GUEST_NOTICE_STRINGS: typeof NOTICE_STRINGS = {
  en: {
    ...NOTICE_STRINGS.en,
    subject: '{{title}}: {{body}}, from {{workspaceName}}',
    'label.recalled': 'Withdrawn',
    'sentence.approval_required':
      '{{name}} at {{workspaceName}} asks you to review and approve this document.',
    'sentence.signature_required': '{{name}} at {{workspaceName}} asks you to sign this document.',
    'sentence.nudged':
      '{{name}} at {{workspaceName}} reminds you that this document is waiting for you.',
    'sentence.recalled':
      '{{workspaceName}} has withdrawn this document. If it is sent again, you will get a new e-mail.',
    'sentence.declined': 'A signer declined this document, so it will not be signed.',
    unlisted: 'And {{count}} more, which you will find in Quillane.',
    footer:
      'The link opens in your browser, with a code that we send to {{email}}. You need no app and no password. If you do not know {{workspaceName}}, ignore this e-mail.',
  },
  ru: {
    ...NOTICE_STRINGS.ru,
    subject: '{{title}}: {{body}}, от «{{workspaceName}}»',
    'sentence.approval_required':
      '{{name}} из «{{workspaceName}}» просит вас проверить и согласовать документ.',
    'sentence.signature_required': '{{name}} из «{{workspaceName}}» просит вас подписать документ.',
    'sentence.nudged':
      '{{name}} из «{{workspaceName}}» напоминает, что документ ждёт вашего решения.',
    'sentence.recalled':
      '«{{workspaceName}}» отзывает документ. Если его отправят снова, вы получите новое письмо.',
    'sentence.declined': 'Один из подписантов отклонил документ, поэтому он не будет подписан.',
    unlisted: 'И ещё {{count}}: они ждут вас в Quillane.',
    footer:
      'Ссылка откроется в браузере по коду, который мы пришлём на {{email}}. Приложение и пароль не нужны. Если вы не знаете «{{workspaceName}}», ничего делать не нужно.',
  },
};
