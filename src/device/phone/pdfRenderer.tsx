import { PdfView } from 'react-native-pdf-light';

import type { PdfRenderer } from '../pdfRenderer';
import { PdfPages } from './PdfPages';
import { deleteIfExists, writeTemporaryFile } from './temporaryFiles';

export const phonePdfRenderer: PdfRenderer = {
  hasZoomControl: false,

  async openPdf({ bytes, sha256 }) {
    // Both native views cache by path, so the name must change with the content.
    const file = writeTemporaryFile(`${sha256}.pdf`, bytes);
    return {
      Pages: (props) => <PdfPages {...props} uri={file.uri} />,
      Thumbnail: ({ pageNumber, width, height }) => (
        <PdfView
          source={file.uri}
          page={pageNumber - 1}
          resizeMode="contain"
          style={{ width, height }}
        />
      ),
      close: () => deleteIfExists(file.parentDirectory),
    };
  },
};
