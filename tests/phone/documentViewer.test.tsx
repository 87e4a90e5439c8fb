import '../../src/locales/i18n';

import { beforeEach, expect, it, jest } from '@jest/globals';
import { useIsFocused } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { createRef, type ReactNode } from 'react';
import { Linking } from 'react-native';

import { ScreenHost } from './support/ScreenHost';
import { AppError } from '../../core/errors';
import {
  DocumentViewer,
  type DocumentViewerHandle,
} from '../../src/components/viewer/DocumentViewer';
import { captureFocus } from '../../src/device/phone/captureFocus';
import { phonePdfRenderer } from '../../src/device/phone/pdfRenderer';
import { AppPartsContext } from '../../src/hooks/useAppParts';

// With real timers, `findBy` and `waitFor` would time out on a busy machine.
jest.useFakeTimers();

jest.mock('react-native-pdf', () => jest.requireActual('./support/NativePdf').NativePdf);
jest.mock('react-native-pdf-light', () => {
  const { View } = jest.requireActual('react-native');
  return { PdfView: (props) => <View testID="thumbnail" {...props} /> };
});
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('../../src/components/Icon', () => ({ Icon: () => null }));
jest.mock('../../src/services/fileTextService', () => ({}));

const FILE = { bytes: new Uint8Array([1, 2, 3]), sha256: 'a'.repeat(64), isIntact: true };
const PARTS = { device: { pdfRenderer: phonePdfRenderer, captureFocus } };
const viewerRef = createRef<DocumentViewerHandle>();
const queryClient = new QueryClient();
const refetch = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useIsFocused).mockReturnValue(true);
  jest.mocked(Linking.openURL).mockResolvedValue(true);
});

function Providers({ children }: { children: ReactNode }) {
  return (
    <AppPartsContext value={PARTS}>
      <QueryClientProvider client={queryClient}>
        <ScreenHost>{children}</ScreenHost>
      </QueryClientProvider>
    </AppPartsContext>
  );
}

function createViewer(source = {}) {
  return (
    <DocumentViewer
      ref={viewerRef}
      file={{ data: FILE, error: null, refetch, ...source }}
      pageCount={12}
    />
  );
}

function renderViewer(source = {}): void {
  render(createViewer(source), { wrapper: Providers });
}

function openViewer() {
  renderViewer();
  return screen.findByTestId('pdf');
}

async function loadPdf() {
  const pdf = await screen.findByTestId('pdf');
  fireEvent(pdf, 'load');
  return pdf;
}

function enterPageNumber(text: string): void {
  fireEvent.press(screen.getByText('1 of 12'));
  fireEvent.changeText(screen.getByLabelText('Page number'), text);
  fireEvent.press(screen.getByText('Go to page'));
}

it('draws a local copy of the hashed bytes, named by their hash', async () => {
  const { source, trustAllCerts } = (await openViewer()).props;
  expect(source.uri).toMatch(new RegExp(`^file://.*/${FILE.sha256}\\.pdf$`));
  expect(await new File(source.uri).bytes()).toEqual(FILE.bytes);
  expect(trustAllCerts).toBe(false);
});

it('deletes the copy at unmount', async () => {
  const copy = new File((await openViewer()).props.source.uri);
  screen.unmount();
  await waitFor(() => expect(copy.exists).toBe(false));
});

it('draws a replaced file from a new path', async () => {
  const firstUri = (await openViewer()).props.source.uri;
  const replacement = { ...FILE, bytes: new Uint8Array([4]), sha256: 'b'.repeat(64) };
  screen.rerender(createViewer({ data: replacement }));

  const { uri } = (await screen.findByTestId('pdf')).props.source;
  expect(await new File(uri).bytes()).toEqual(replacement.bytes);
  expect(new File(firstUri).exists).toBe(false);
});

it('shows the number of the page that was scrolled to', async () => {
  renderViewer();
  fireEvent(await loadPdf(), 'scrollToPage', 5);
  expect(screen.getByText('5 of 12')).toBeOnTheScreen();
});

it('stays on the page that was scrolled to when its layout changes', async () => {
  renderViewer({ data: undefined });
  act(() => viewerRef.current?.goToPage(7));
  screen.rerender(createViewer());
  const pdf = await loadPdf();
  fireEvent(pdf, 'scrollToPage', 9);
  fireEvent(pdf, 'layout');
  expect(pdf.props.visiblePage).toBe(9);
});

it('jumps to a typed page', async () => {
  renderViewer();
  const pdf = await loadPdf();
  enterPageNumber('9');
  await screen.findByText('9 of 12');
  expect(pdf.props.visiblePage).toBe(9);
});

it('refuses a page that the file does not have', async () => {
  renderViewer();
  const pdf = await loadPdf();
  enterPageNumber('13');
  expect(await screen.findByText('Enter a number from 1 to 12.')).toBeOnTheScreen();
  expect(pdf.props.visiblePage).toBe(1);
});

it('shows the progress of the download', () => {
  renderViewer({ data: undefined, progress: 0.4 });
  expect(screen.getByRole('progressbar', { name: 'Opening the file' })).toHaveAccessibilityValue({
    now: 40,
  });
});

it('opens at a page that was requested during the download', async () => {
  renderViewer({ data: undefined });
  act(() => viewerRef.current?.goToPage(7));
  screen.rerender(createViewer());
  expect((await loadPdf()).props.visiblePage).toBe(7);
});

it('unmounts the native view beneath another screen, and returns to the same page', async () => {
  renderViewer();
  fireEvent(await loadPdf(), 'scrollToPage', 5);
  jest.mocked(useIsFocused).mockReturnValue(false);
  screen.rerender(createViewer());
  expect(screen.queryByTestId('pdf')).toBeNull();

  jest.mocked(useIsFocused).mockReturnValue(true);
  screen.rerender(createViewer());
  expect((await loadPdf()).props.visiblePage).toBe(5);
});

it('draws thumbnails by zero-based index, once the document is on screen', async () => {
  const pdf = await openViewer();
  fireEvent.press(screen.getByLabelText('Show page thumbnails'));
  expect(screen.queryByTestId('thumbnail')).toBeNull();

  fireEvent(pdf, 'load');
  const [thumbnail] = await screen.findAllByTestId('thumbnail');
  expect(thumbnail.props).toMatchObject({ page: 0, source: pdf.props.source.uri });
});

it('removes a thumbnail that fails, whose recycled view can hold a page of another file', async () => {
  const pdf = await phonePdfRenderer.openPdf(FILE);
  render(<pdf.Thumbnail pageNumber={1} width={56} height={78} />);
  fireEvent(screen.getByTestId('thumbnail'), 'error');
  expect(screen.queryByTestId('thumbnail')).toBeNull();
});

it('opens a web link only after showing its address', async () => {
  fireEvent(await openViewer(), 'pressLink', 'https://example.com/terms');
  expect(screen.getByText('https://example.com/terms')).toBeOnTheScreen();
  expect(Linking.openURL).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('Open link'));
  await waitFor(() => expect(screen.queryByText('Open link')).toBeNull());
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/terms');
});

it('offers no way to open a link of another scheme', async () => {
  fireEvent(await openViewer(), 'pressLink', 'file:///prices.xlsx');
  expect(screen.getByText('This link cannot be opened')).toBeOnTheScreen();
  expect(screen.queryByText('Open link')).toBeNull();
});

it('opens the file again on Retry after the native view fails', async () => {
  fireEvent(await openViewer(), 'error', new Error('Load pdf failed'));
  expect(screen.getByText(/could not show the file/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Retry'));
  expect(new File((await screen.findByTestId('pdf')).props.source.uri).exists).toBe(true);
});

it('downloads the file again on Retry after the download fails', () => {
  renderViewer({ data: undefined, error: new AppError('connection_needed') });
  fireEvent.press(screen.getByText('Retry'));
  expect(refetch).toHaveBeenCalledTimes(1);
});
