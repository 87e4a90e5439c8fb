import { TextLayer } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { type CSSProperties, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listPageLinks, type PageLink } from './pageLinks';
import type { PageQueue } from './pageQueue';

interface PageOverlayProps {
  queue: PageQueue;
  pageNumber: number;
  pageWidth: number;
  onLinkPress: (link: PageLink) => void;
}

/** The invisible layer over a drawn page: its text, for selection and screen readers, and its links. */
export function PageOverlay({ queue, pageNumber, pageWidth, onLinkPress }: PageOverlayProps) {
  const { t } = useTranslation();
  const textRef = useRef<HTMLDivElement>(null);
  const [links, setLinks] = useState<PageLink[]>([]);

  useEffect(() => {
    const container = textRef.current;
    if (!container) return;
    return queue.addTask({
      pageNumber,
      async run(page) {
        const viewport = page.getViewport({ scale: 1 });
        container.style.setProperty('--unscaled-width', String(viewport.width / page.userUnit));
        const textContentSource = page.streamTextContent();
        await new TextLayer({ textContentSource, container, viewport }).render();
        setLinks(await listPageLinks(page));
      },
    });
  }, [queue, pageNumber]);

  return (
    <>
      <div ref={textRef} className="pdf-text" style={{ '--width': pageWidth } as CSSProperties} />
      {links.map((link, index) => (
        // An anchor's `href` could be opened from its context menu without the confirmation.
        <button
          key={index}
          type="button"
          role="link"
          aria-label={link.address ?? t('viewer.link.internal')}
          className="pdf-link"
          style={link.bounds}
          onClick={() => onLinkPress(link)}
        />
      ))}
    </>
  );
}
