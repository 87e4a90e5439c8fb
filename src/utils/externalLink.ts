export interface ExternalLink {
  kind: 'web' | 'mail';
  /** Normalised and percent-encoded, so the address that is shown is the one that opens. */
  url: string;
  /** The host or the recipient, which a long address could otherwise disguise. */
  target: string;
}

/** Returns null unless `address` is an http, https or mailto link. */
export function parseExternalLink(address: string): ExternalLink | null {
  if (!URL.canParse(address)) return null;
  const { protocol, href, host, pathname } = new URL(address);
  if (protocol === 'mailto:') return { kind: 'mail', url: href, target: pathname };
  if (protocol === 'http:' || protocol === 'https:')
    return { kind: 'web', url: href, target: host };
  return null;
}
