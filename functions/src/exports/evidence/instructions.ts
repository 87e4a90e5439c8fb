import type { Evidence } from './evidenceSchema';
import type { Language } from '../../../../core/schemas/fields';
import { getKeyFingerprint } from '../../../../core/signing/ed25519';
import { ORIGINAL_FILE_NAME } from '../exportSource';
import { createExportTranslator } from '../exportText';

export function getSignaturePaths(signatureNumber: number) {
  const basePath = `signatures/${signatureNumber}`;
  return {
    keyPath: `${basePath}.pem`,
    signaturePath: `${basePath}.sig`,
    messagePath: `${basePath}.msg`,
  };
}

function formatComment(text: string): string {
  return text.replace(/^/gm, '# ').replace(/ +$/gm, '');
}

/**
 * The pack's README.txt, which is also a shell script. It holds only ids, hashes and numbers.
 * A name or title must not appear even in a comment: an interactive zsh executes pasted comments.
 */
export function formatInstructions({ document, signatures }: Evidence, language: Language): string {
  const t = createExportTranslator(language);
  const fileSection = [
    formatComment(t('instructionsFile')),
    `echo '${document.file.sha256}  ${ORIGINAL_FILE_NAME}' | sha256sum -c -`,
  ];
  const signatureSections = signatures.map(({ publicKey, signedAt }, index) => {
    const signatureNumber = index + 1;
    const { keyPath, signaturePath, messagePath } = getSignaturePaths(signatureNumber);
    return [
      formatComment(t('instructionsSignature', { signatureNumber })),
      `openssl pkey -pubin -in ${keyPath} -outform DER | tail -c 32 | sha256sum | grep ${getKeyFingerprint(publicKey)}`,
      `printf '%s|%s|%s' '${document.id}' "$(sha256sum ${ORIGINAL_FILE_NAME} | cut -c 1-64)" ${signedAt} > ${messagePath}`,
      `openssl pkeyutl -verify -pubin -inkey ${keyPath} -rawin -in ${messagePath} -sigfile ${signaturePath}`,
    ];
  });

  const sections = [
    [formatComment(t('instructionsIntroduction'))],
    fileSection,
    ...signatureSections,
  ];
  return `${sections.map((lines) => lines.join('\n')).join('\n\n')}\n`;
}
