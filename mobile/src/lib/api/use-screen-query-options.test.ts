import { focusManager, QueryClient, useQuery } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';
import { createElement } from 'react';
import { useScreenQueryOptions } from './use-screen-query-options';

const queryKey = ['count'];

function QueryScreen({ queryClient, queryFn, isEnabled, onRender }) {
  onRender(useQuery({ queryKey, queryFn, ...useScreenQueryOptions(isEnabled) }, queryClient).data);
  return null;
}

async function runAction(action: () => unknown) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** The query's data is the number of its fetches. `onRender` receives the data of each later render. */
async function renderScreen({ isEnabled = true } = {}) {
  const queryClient = new QueryClient();
  const queryFn = jest.fn(async () => queryFn.mock.calls.length);
  const onRender = jest.fn();
  const props = { queryClient, queryFn, isEnabled, onRender };
  queryClient.mount();
  renderRouter({
    _layout: () => createElement(Stack),
    index: () => createElement(QueryScreen, props),
    cover: () => null,
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  onRender.mockClear();
  return props;
}

const coverScreen = () => runAction(() => router.push('/cover'));
const uncoverScreen = () => runAction(router.back);

test('a screen does not render when it is covered', async () => {
  const { onRender } = await renderScreen();

  await coverScreen();

  expect(onRender).not.toHaveBeenCalled();
});

test('a covered screen does not render when its data changes', async () => {
  const { queryClient, onRender } = await renderScreen();
  await coverScreen();

  await runAction(() => queryClient.setQueryData(queryKey, 7));

  expect(onRender).not.toHaveBeenCalled();
});

test('an uncovered screen first renders the data that changed while it was covered', async () => {
  const { queryClient, onRender } = await renderScreen();
  await coverScreen();
  await runAction(() => queryClient.setQueryData(queryKey, 7));

  await uncoverScreen();

  expect(onRender).toHaveBeenNthCalledWith(1, 7);
});

test('a screen refetches each time that it is uncovered', async () => {
  const { onRender } = await renderScreen();

  for (const navigate of [coverScreen, uncoverScreen, coverScreen, uncoverScreen]) await navigate();

  expect(onRender).toHaveBeenLastCalledWith(3);
});

test('a disabled query does not fetch when its screen is uncovered', async () => {
  const { queryFn } = await renderScreen({ isEnabled: false });
  await coverScreen();

  await uncoverScreen();

  expect(queryFn).not.toHaveBeenCalled();
});

describe.each([
  ['an invalidation', (queryClient) => queryClient.invalidateQueries()],
  [
    'a return to the foreground',
    () => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    },
  ],
])('%s', (_name, triggerRefetch) => {
  test('refetches the query of a focused screen', async () => {
    const { queryClient, queryFn } = await renderScreen();

    await runAction(() => triggerRefetch(queryClient));

    expect(queryFn).toHaveBeenCalledTimes(2);
  });

  test('does not refetch the query of a covered screen', async () => {
    const { queryClient, queryFn } = await renderScreen();
    await coverScreen();

    await runAction(() => triggerRefetch(queryClient));

    expect(queryFn).toHaveBeenCalledTimes(1);
  });
});
