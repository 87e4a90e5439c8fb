import { PdfUtil } from 'react-native-pdf-light';

import type { Size } from '../../../core/scan/geometry';
import type { PdfRenderer } from '../pdfRenderer';
import { PdfPages } from './PdfPages';
import { PdfThumbnail } from './PdfThumbnail';
import { deleteIfExists, writeTemporaryFile } from './temporaryFiles';

export const phonePdfRenderer: PdfRenderer = {
  hasZoomControl: false,

  async openPdf({ bytes, sha256 }) {
    // Both native views cache by path, so the name must change with the content.
    const file = writeTemporaryFile(`${sha256}.pdf`, bytes);
    let pageSizes: Size[] | undefined;
    return {
      Pages: (props) => <PdfPages {...props} uri={file.uri} />,
      Thumbnail: (props) => <PdfThumbnail {...props} uri={file.uri} />,
      async getPageSize(pageNumber) {
        pageSizes ??= await PdfUtil.getPageSizes(file.uri);
        const size = pageSizes[pageNumber - 1];
        if (!size) throw new RangeError(`\`pageNumber\` ${pageNumber} exceeds ${pageSizes.length}`);
        return size;
      },
      close: () => deleteIfExists(file.parentDirectory),
    };
  },
};
