import { act, render, waitFor } from '@testing-library/react-native';
import { initializeI18n } from '@/lib/i18n';
import PdfDocument from './pdf-document.lazy';
import { PdfViewer } from './pdf-viewer';

// A WebView that reloads opens the page in its latest props. A browser has no WebView to reload.

jest.mock('./pdf-document.lazy', () => ({ __esModule: true, default: jest.fn(() => null) }));
jest.mock('../queries', () => ({
  useDownloadedFile: () => ({ data: { id: 'manual', sizeBytes: 1024 } }),
  useDownloadProgress: () => undefined,
}));

const FILE = { id: 'manual', name: 'manual.pdf' };

function getWebViewProps() {
  return jest.mocked(PdfDocument).mock.lastCall[0];
}

async function openAndScrollTo(pageIndex: number) {
  const view = render(<PdfViewer file={FILE} seekRequest={{ position: 0, sequence: 0 }} />);
  await waitFor(() => expect(PdfDocument).toHaveBeenCalled());
  await act(() => getWebViewProps().onPageChange(pageIndex, 12));
  return view;
}

beforeAll(initializeI18n);

test('gives the WebView the current page, without making a new seek request', async () => {
  await openAndScrollTo(6);

  expect(getWebViewProps().seekRequest).toEqual({ position: 6, sequence: 0 });
});

test('gives the WebView a new seek request in place of the current page', async () => {
  const view = await openAndScrollTo(6);

  view.rerender(<PdfViewer file={FILE} seekRequest={{ position: 2, sequence: 1 }} />);

  expect(getWebViewProps().seekRequest).toEqual({ position: 2, sequence: 1 });
});
