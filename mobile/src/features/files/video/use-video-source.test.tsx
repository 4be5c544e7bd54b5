import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { useStoredFile } from '../queries';
import { useVideoSource } from './use-video-source';

const mockApi = {
  baseUrl: 'https://api.example.com',
  authHeaders: { Authorization: 'Bearer token' },
  call: jest.fn(),
};
const SIGNED_URL = {
  url: 'https://media.example.com/files/clip?signature=1',
  expiresAt: '2999-01-01T00:00:00Z',
};
const STORED_FILE = { uri: 'file:///saved/clip.mp4' };

jest.mock('@/lib/api/api-provider', () => ({ useApi: () => mockApi }));
jest.mock('../queries', () => ({ useStoredFile: jest.fn() }));

function renderSource(storedFile) {
  const queryClient = new QueryClient();
  jest.mocked(useStoredFile).mockReturnValue(storedFile);
  return renderHook(() => useVideoSource('clip', SIGNED_URL), {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
}

test('streams with the bearer header, from the origin of the API only', () => {
  expect(renderSource(undefined).result.current.data).toEqual({
    uri: 'https://api.example.com/files/clip?signature=1',
    headers: mockApi.authHeaders,
  });
});

test('plays a saved video from the device, with no request', () => {
  expect(renderSource(STORED_FILE).result.current.data).toEqual(STORED_FILE);
  expect(mockApi.call).not.toHaveBeenCalled();
});

test('switches to a copy that was saved during playback only when the stream fails', async () => {
  const { result, rerender } = renderSource(undefined);

  jest.mocked(useStoredFile).mockReturnValue(STORED_FILE);
  rerender({});

  expect(result.current.data.uri).toContain('https://');
  expect(await result.current.renewSource()).toEqual(STORED_FILE);
});
