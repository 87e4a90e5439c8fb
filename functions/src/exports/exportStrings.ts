const en = {
  certificateTitle: 'Certificate of signing',
  issuedAt: 'Issued {{time}}',
  stripSigners: 'Signed electronically by {{names}}',
  stripReference: 'Quillane · Document {{documentId}} · Check this copy at {{checkUrl}}',
  signedAt: 'Signed {{time}}',
  guestName: '{{name}} (guest)',
  delegateName: '{{name}} for {{delegator}}',
  pageNumber: 'Certificate, page {{pageNumber}} of {{pageCount}}',

  documentHeading: 'Document',
  workspace: 'Sent from the workspace',
  documentId: 'Document ID',
  pageCount: 'Pages in the original',
  fileHash: 'Original, SHA-256',
  auditHash: 'History at entry {{sequence}}',
  evidenceHash: 'evidence.json, SHA-256',

  originalAttached:
    'This copy reproduces its pages, and has the original attached byte for byte as {{fileName}}. Open it from the attachments panel of a reader such as Adobe Acrobat or Firefox.',
  originalInPack:
    'This copy reproduces its pages. The original is too large to attach as well; the evidence pack holds it byte for byte.',
  blocker_signed:
    'The original already carries a digital signature, which added pages could invalidate.',
  blocker_certified:
    'The original is certified by its author, and the certification allows no added pages.',
  blocker_encrypted:
    'The original is encrypted to restrict editing, so no pages can be added to it.',
  blocker_repaired:
    'Readers have to repair the structure of the original to open it, so added pages could damage it.',
  blocker_usageRights:
    'The original carries a usage-rights signature for Adobe Reader, which added pages would invalidate.',
  blocker_unsupported: 'The original has a file structure to which this service cannot add pages.',
  blocker_oversize: 'With a mark on every page, the original would be too large to download.',

  participantsHeading: 'People and actions',
  role_initiator: 'Initiator',
  role_coordinator: 'Coordinator',
  role_signer: 'Signer',
  role_observer: 'Observer',
  action_sent: 'Sent',
  action_approved: 'Approved',
  action_signed: 'Signed',
  action_none: 'No action required',
  confirmedEmail: 'Confirmed e-mail: {{email}}',
  keyFingerprint: 'Signature {{signatureNumber}}, key fingerprint',

  signaturesTitle: 'The signatures',
  signaturesNote:
    'Each signer signed the hash of the original with an Ed25519 key held on their own device. Quillane has only the public key, so it cannot make these signatures.',
  sealTitle: 'The seal',
  sealNote:
    'The operator of this service sealed this file after checking the original, every signature and the whole history. A PDF reader that checks signatures shows any later change.',
  checkTitle: 'Check this file, with no account',
  checkNote:
    'Open the address below or scan the code, and pick this PDF. The page shows who signed and when, and the file stays on your device. For a check with OpenSSL alone, ask the sender for the evidence pack.',
  disclaimer:
    'These are not qualified electronic signatures. People confirm their e-mail address, and state their own name, position and workspace name. Times are checked against the clock of the service, not by a time-stamping authority.',

  instructionsIntroduction: `Quillane evidence pack

original.pdf     the file that was signed, byte for byte
certificate.pdf  who signed and when, sealed by the operator of the service
evidence.json    the signatures, the keys with their dates, and the history
signatures/      each public key and signature, numbered as on the certificate

The commands below need only a shell, sha256sum and OpenSSL 3.
Unpack the zip and run them one by one in its folder, or all at once with: sh -e README.txt
Every command must succeed. If one fails, something has changed since the signing.`,
  instructionsFile: 'The original has the hash that the certificate shows.',
  instructionsSignature:
    'Signature {{signatureNumber}}: the key has the fingerprint on the certificate, and it signed this original.',
};

const ru: typeof en = {
  certificateTitle: 'Протокол подписания',
  issuedAt: 'Сформирован {{time}}',
  stripSigners: 'Подписано электронной подписью: {{names}}',
  stripReference: 'Quillane · Документ {{documentId}} · Проверить копию: {{checkUrl}}',
  signedAt: 'Подписано {{time}}',
  guestName: '{{name}} (гость)',
  delegateName: '{{name}} за {{delegator}}',
  pageNumber: 'Протокол, страница {{pageNumber}} из {{pageCount}}',

  documentHeading: 'Документ',
  workspace: 'Пространство отправителя',
  documentId: 'Идентификатор',
  pageCount: 'Страниц в оригинале',
  fileHash: 'Оригинал, SHA-256',
  auditHash: 'История на записи {{sequence}}',
  evidenceHash: 'evidence.json, SHA-256',

  originalAttached:
    'Эта копия воспроизводит его страницы, а сам оригинал вложен без изменений под именем {{fileName}}. Откройте его на панели вложений, например в Adobe Acrobat или Firefox.',
  originalInPack:
    'Эта копия воспроизводит его страницы. Сам оригинал слишком велик для вложения; без изменений он хранится в пакете доказательств.',
  blocker_signed:
    'Оригинал уже содержит электронную подпись, и новые страницы могли бы её нарушить.',
  blocker_certified: 'Оригинал заверен подписью автора, которая запрещает добавлять страницы.',
  blocker_encrypted:
    'Оригинал зашифрован для защиты от изменений, поэтому добавить страницы нельзя.',
  blocker_repaired:
    'Оригинал открывается только после восстановления структуры, и новые страницы могли бы его повредить.',
  blocker_usageRights:
    'Оригинал содержит подпись расширенных прав для Adobe Reader, и новые страницы нарушили бы её.',
  blocker_unsupported: 'Структура оригинала не позволяет сервису добавить в него страницы.',
  blocker_oversize:
    'С отметкой на каждой странице оригинал стал бы слишком большим для скачивания.',

  participantsHeading: 'Участники и действия',
  role_initiator: 'Инициатор',
  role_coordinator: 'Согласующий',
  role_signer: 'Подписант',
  role_observer: 'Наблюдатель',
  action_sent: 'Отправлено',
  action_approved: 'Согласовано',
  action_signed: 'Подписано',
  action_none: 'Действий не требуется',
  confirmedEmail: 'Почта подтверждена: {{email}}',
  keyFingerprint: 'Подпись {{signatureNumber}}, отпечаток ключа',

  signaturesTitle: 'Подписи',
  signaturesNote:
    'Каждый подписант подписал хеш оригинала ключом Ed25519, который хранится на его устройстве. У Quillane есть только открытый ключ, поэтому создать эти подписи сервис не может.',
  sealTitle: 'Печать',
  sealNote:
    'Оператор сервиса заверил файл электронной печатью, проверив оригинал, все подписи и историю. Программа, которая проверяет подписи в PDF, покажет любое изменение.',
  checkTitle: 'Проверьте этот файл без регистрации',
  checkNote:
    'Откройте адрес ниже или отсканируйте код и выберите этот PDF. Вы увидите, кто и когда его подписал, а файл останется на вашем устройстве. Для проверки в OpenSSL попросите у отправителя пакет доказательств.',
  disclaimer:
    'Эти электронные подписи не являются квалифицированными. Участники подтверждают адрес почты, а имя, должность и название пространства указывают сами. Время сверяется с часами сервиса, а не со службой меток времени.',

  instructionsIntroduction: `Пакет доказательств Quillane

original.pdf     подписанный файл без изменений
certificate.pdf  протокол подписания с печатью оператора сервиса
evidence.json    подписи, ключи с их датами и история
signatures/      открытые ключи и подписи под теми же номерами, что в протоколе

Для команд ниже нужны только командная оболочка, sha256sum и OpenSSL 3.
Распакуйте архив и выполните их в его папке по одной или все сразу: sh -e README.txt
Каждая команда должна завершиться успешно. Ошибка означает, что после подписания что-то изменилось.`,
  instructionsFile: 'Хеш оригинала совпадает с указанным в протоколе.',
  instructionsSignature:
    'Подпись {{signatureNumber}}: отпечаток ключа совпадает с протоколом, и этим ключом подписан оригинал.',
};

export const exportStrings = { en, ru };
