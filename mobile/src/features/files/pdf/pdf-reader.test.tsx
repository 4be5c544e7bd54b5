import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { setDevice } from '@/lib/device';
import { initializeI18n } from '@/lib/i18n';
import { PdfReader } from './pdf-reader';
import PdfDocument from './webview/pdf-document';

jest.mock('./webview/pdf-document', () => ({ __esModule: true, default: jest.fn() }));
jest.mock('../queries', () => ({
  useDownloadedFile: () => ({ data: { id: 'manual', sizeBytes: 1024 } }),
  useDownloadProgress: () => undefined,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const onWebViewMount = jest.fn();
const onSeek = jest.fn();

function FakeWebView({ seekRequest }) {
  // biome-ignore lint/correctness/useExhaustiveDependencies: records the request that a new WebView opens with
  useEffect(() => onWebViewMount(seekRequest), []);
  return null;
}

function createReader(seekRequest) {
  const file = { id: 'manual', name: 'manual.pdf' };
  return <PdfReader file={file} title="Manual" parentHref="/" seekRequest={seekRequest} onSeek={onSeek} />;
}

const getWebViewProps = () => jest.mocked(PdfDocument).mock.lastCall[0];
const killRenderer = () => act(() => getWebViewProps().dom.onRenderProcessGone());
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function goToPage(text) {
  pressButton('Contents');
  fireEvent.changeText(screen.getByLabelText('Page, 1 to 12'), text);
  pressButton('Go');
}

beforeAll(initializeI18n);
beforeEach(() => {
  setDevice({});
  focusManager.setFocused(true);
  jest.mocked(PdfDocument).mockImplementation(FakeWebView);
  render(createReader({ position: 0, sequence: 0 }));
  act(() => getWebViewProps().onPageChange({ pageIndex: 6, pageCount: 12, jumped: false }));
});

test('gives the WebView a new seek request in place of the current page', () => {
  screen.rerender(createReader({ position: 2, sequence: 1 }));

  expect(getWebViewProps().seekRequest).toEqual({ position: 2, sequence: 1 });
});

test('uses system fonts only on iOS', () => {
  expect(getWebViewProps().usesSystemFonts).toBe(Platform.OS === 'ios');
});

describe('after the system kills the renderer', () => {
  test('a new WebView opens at the current page', () => {
    killRenderer();

    expect(onWebViewMount.mock.calls.map(([{ position }]) => position)).toEqual([0, 6]);
  });

  test('in the background, the new WebView waits for the foreground', () => {
    act(() => focusManager.setFocused(false));
    killRenderer();
    expect(onWebViewMount).toHaveBeenCalledTimes(1);

    act(() => focusManager.setFocused(true));
    expect(onWebViewMount).toHaveBeenCalledTimes(2);
  });

  test('three times in the foreground, the failure is shown', () => {
    for (let count = 0; count < 3; count++) killRenderer();

    expect(screen.getByText('This document could not be displayed.')).toBeOnTheScreen();
  });
});

describe('go to page', () => {
  test('accepts full-width digits', () => {
    goToPage('１２');

    expect(onSeek).toHaveBeenCalledWith(11);
  });

  test.each(['', '0', '13', '1.5'])('refuses %j and names the range', (text) => {
    goToPage(text);

    expect(screen.getByText('Enter a page from 1 to 12')).toBeOnTheScreen();
    expect(onSeek).not.toHaveBeenCalled();
  });
});
