import { SIGN_IN_LINK_PATH } from '../../../core/signIn';
import { storeSignInLink } from '../../stores/signInLinkStore';

/** Hands a mailed sign-in link to the app, and removes its token from the address bar. */
export function receiveSignInLinks(): void {
  // Two links differ only in their fragment, for which a browser does not load the page again.
  window.addEventListener('hashchange', () => location.reload());
  if (location.pathname !== `/${SIGN_IN_LINK_PATH}`) return;
  storeSignInLink(location.href);
  history.replaceState(null, '', location.pathname);
}
