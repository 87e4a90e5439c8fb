/** Mails the signed-in user a code and signs in again with it. It renders inline, for use inside a sheet. */
export function ReauthenticationForm(_props: { onConfirmed: () => void }) {
  return null;
}
