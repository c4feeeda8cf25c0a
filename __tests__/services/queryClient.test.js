import { ApiError } from '../../src/api/ApiError';
import { createTestServices } from '../support/createTestServices';

test.each([
  [null, 3],
  [503, 3],
  [404, 1],
  [429, 1],
])('a query that fails with status %s runs %i times', async (status, count) => {
  const { queryClient } = createTestServices();
  const queryFn = jest.fn().mockRejectedValue(new ApiError({ status }));
  const { retry } = queryClient.getDefaultOptions().queries;

  await queryClient.prefetchQuery({ queryKey: ['test'], queryFn, retry });

  expect(queryFn).toHaveBeenCalledTimes(count);
});

test('a query waits while offline and runs on reconnection', async () => {
  const { queryClient, platform } = createTestServices({ isOnline: false });
  queryClient.mount();
  const result = queryClient.fetchQuery({
    queryKey: ['test'],
    queryFn: async () => platform.network.getState().isOnline,
  });

  platform.network.setState({ isOnline: true });

  expect(await result).toBe(true);
  queryClient.unmount();
});
