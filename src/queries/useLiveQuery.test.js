import { MINUTE_MS } from '@gatuo/functions/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { AppError, ClientReason } from '../lib/errors';
import { ServicesContext } from '../services/ServicesContext';
import { useLiveQuery } from './useLiveQuery';

jest.useFakeTimers();

/** Fails three consecutive subscriptions with `error`, and returns the crash reporter. */
async function failSubscriptions(error) {
  const crashReporter = { reportError: jest.fn() };
  const queryClient = new QueryClient();
  const subscribe = jest.fn(() => () => {});
  renderHook(() => useLiveQuery({ queryKey: ['test'], subscribe }), {
    wrapper: ({ children }) => (
      <ServicesContext value={{ crashReporter }}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
  for (let subscriptionIndex = 0; subscriptionIndex < 3; subscriptionIndex += 1) {
    const [, observer] = subscribe.mock.calls[subscriptionIndex];
    act(() => observer.onError(error));
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
  }
  return crashReporter;
}

test('an unexpected listener error is reported once', async () => {
  const error = new Error('The query requires an index.');
  const { reportError } = await failSubscriptions(error);
  expect(reportError.mock.calls).toEqual([[error]]);
});

test('a connection failure is not reported', async () => {
  const { reportError } = await failSubscriptions(
    new AppError(ClientReason.NETWORK_FAILED, 'Unreachable'),
  );
  expect(reportError).not.toHaveBeenCalled();
});
