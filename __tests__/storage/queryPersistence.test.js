import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import {
  MAX_CATALOGUE_CHARACTER_COUNT,
  MAX_CATALOGUE_ENTRY_COUNT,
} from '../../src/storage/catalogueCache';
import { MAX_PERSISTED_PAGE_COUNT } from '../../src/storage/cataloguePersistence';
import { advanceClock, HOUR_MS } from '../support/advanceClock';
import {
  createTestServices,
  relaunchServices,
  TEST_ACCOUNT,
} from '../support/createTestServices';

const buildKey = name => ['catalogue', name];

const fetchPage = ({ queryClient }, name, data = name) =>
  queryClient.fetchQuery({ queryKey: buildKey(name), queryFn: () => data });

/** The data that a component would receive in its first render. */
const readPage = ({ queryClient }, name) =>
  new QueryObserver(queryClient, {
    queryKey: buildKey(name),
  }).getCurrentResult().data;

const observeList = ({ queryClient }) =>
  new InfiniteQueryObserver(queryClient, {
    queryKey: buildKey('list'),
    queryFn: ({ pageParam }) => pageParam,
    initialPageParam: 1,
    getNextPageParam: page => page + 1,
  });

const listCatalogueKeys = ({ platform }) =>
  platform.keyValueStore
    .getAllKeys()
    .filter(key => key.includes('.catalogue.'));

describe('catalogue', () => {
  test('a relaunch has a page before any request returns', async () => {
    const services = createTestServices();
    await fetchPage(services, 'home');

    const relaunched = relaunchServices(services, { isOnline: false });

    expect(readPage(relaunched, 'home')).toBe('home');
  });

  test('each page expires 24 hours after its own fetch', async () => {
    const services = createTestServices();
    await fetchPage(services, 'older');
    advanceClock(2 * HOUR_MS);
    await fetchPage(services, 'newer');

    advanceClock(23 * HOUR_MS);

    const relaunched = relaunchServices(services);
    expect(readPage(relaunched, 'older')).toBeUndefined();
    expect(readPage(relaunched, 'newer')).toBe('newer');
  });

  test('a page in memory expires when the app returns to the foreground', async () => {
    const services = createTestServices();
    await fetchPage(services, 'home');
    advanceClock(25 * HOUR_MS);

    services.platform.appState.setActive(true);

    expect(readPage(services, 'home')).toBeUndefined();
  });

  test('appending to a list does not renew its first page', async () => {
    const services = createTestServices();
    const list = observeList(services);
    await list.refetch();
    advanceClock(23 * HOUR_MS);
    await list.fetchNextPage();

    advanceClock(2 * HOUR_MS);

    expect(readPage(relaunchServices(services), 'list')).toBeUndefined();
  });

  test('a long list stores only its first pages', async () => {
    const services = createTestServices();
    const list = observeList(services);

    for (let index = 0; index < MAX_PERSISTED_PAGE_COUNT + 2; index += 1) {
      await list.fetchNextPage();
    }

    expect(readPage(relaunchServices(services), 'list').pages).toHaveLength(
      MAX_PERSISTED_PAGE_COUNT,
    );
  });

  test('the oldest entry is evicted at the entry limit', async () => {
    const services = createTestServices();

    for (let index = 0; index <= MAX_CATALOGUE_ENTRY_COUNT; index += 1) {
      await fetchPage(services, index);
    }

    expect(listCatalogueKeys(services)).toHaveLength(MAX_CATALOGUE_ENTRY_COUNT);
    expect(readPage(relaunchServices(services), 0)).toBeUndefined();
  });

  test('the oldest entry is evicted at the size limit', async () => {
    const services = createTestServices();
    const largeText = 'x'.repeat(MAX_CATALOGUE_CHARACTER_COUNT * 0.6);

    await fetchPage(services, 'older', largeText);
    await fetchPage(services, 'newer', largeText);

    expect(listCatalogueKeys(services)).toEqual([
      expect.stringContaining('newer'),
    ]);
  });

  test('a corrupt entry counts as missing', async () => {
    const services = createTestServices();
    await fetchPage(services, 'home');
    const [key] = listCatalogueKeys(services);

    services.platform.keyValueStore.setString(key, '{"data":');

    expect(readPage(relaunchServices(services), 'home')).toBeUndefined();
  });

  test("one account's pages do not appear in the next", async () => {
    const services = createTestServices();
    await fetchPage(services, 'home');

    services.session.signOut();
    await services.session.createAccount({
      ...TEST_ACCOUNT,
      email: 'ravi@example.com',
    });

    expect(readPage(services, 'home')).toBeUndefined();
  });
});

describe('library', () => {
  const queryKey = ['library', 'test'];

  test('data never expires', () => {
    const services = createTestServices();
    services.queryClient.setQueryData(queryKey, ['saved']);

    advanceClock(365 * 24 * HOUR_MS);

    const { queryClient } = relaunchServices(services);
    expect(queryClient.getQueryData(queryKey)).toEqual(['saved']);
  });

  test('a removed query is not restored', () => {
    const services = createTestServices();
    services.queryClient.setQueryData(queryKey, ['saved']);

    services.queryClient.removeQueries({ queryKey });

    const { queryClient } = relaunchServices(services);
    expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  });
});
