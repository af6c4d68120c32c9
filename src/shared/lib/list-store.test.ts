import { createListStore, type Page } from './list-store';

type TestPage = Page<{ id: string }>;

function createPage(ids: string[], nextCursor: string | null = null): TestPage {
  return { items: ids.map((id) => ({ id })), nextCursor };
}

function createTestList() {
  const requests: { resolve: (page: TestPage) => void; reject: (error: Error) => void }[] = [];
  const store = createListStore(
    () => new Promise<TestPage>((resolve, reject) => requests.push({ resolve, reject })),
  );
  const { refreshItems, loadMoreItems } = store.getState();
  const createPageResolver = (load: () => Promise<void>) => (page: TestPage) => {
    const completion = load();
    requests.at(-1)?.resolve(page);
    return completion;
  };
  return {
    store,
    requests,
    resolveRefresh: createPageResolver(refreshItems),
    resolveNextPage: createPageResolver(loadMoreItems),
    getIds: () => store.getState().items.map((item) => item.id),
  };
}

it('appends the next page', async () => {
  const list = createTestList();
  await list.resolveRefresh(createPage(['a'], 'after-a'));

  await list.resolveNextPage(createPage(['b']));

  expect(list.getIds()).toEqual(['a', 'b']);
});

it('requests nothing after the last page', async () => {
  const list = createTestList();
  await list.resolveRefresh(createPage(['a']));

  await list.store.getState().loadMoreItems();

  expect(list.requests).toHaveLength(1);
});

it('keeps later pages when a refresh overlaps the loaded items', async () => {
  const list = createTestList();
  await list.resolveRefresh(createPage(['b', 'c'], 'after-c'));
  await list.resolveNextPage(createPage(['d']));

  await list.resolveRefresh(createPage(['a', 'b'], 'after-b'));

  expect(list.getIds()).toEqual(['a', 'b', 'c', 'd']);
});

it('drops the loaded items when a refresh would leave a gap before them', async () => {
  const list = createTestList();
  await list.resolveRefresh(createPage(['y', 'z']));

  await list.resolveRefresh(createPage(['a', 'b'], 'after-b'));

  expect(list.store.getState()).toMatchObject(createPage(['a', 'b'], 'after-b'));
});

it('keeps the loaded items when a refresh fails', async () => {
  const list = createTestList();
  await list.resolveRefresh(createPage(['a']));
  const refreshError = new Error('network failure');

  const refresh = list.store.getState().refreshItems();
  list.requests[1]?.reject(refreshError);
  await refresh;

  expect(list.store.getState()).toMatchObject({ items: [{ id: 'a' }], refreshError });
});

it('ignores a response that arrives after the response of a later refresh', async () => {
  const list = createTestList();
  const earlierRefresh = list.store.getState().refreshItems();
  await list.resolveRefresh(createPage(['current']));

  list.requests[0]?.resolve(createPage(['stale']));
  await earlierRefresh;

  expect(list.getIds()).toEqual(['current']);
});

it('keeps an update that was made while a refresh was in flight', async () => {
  const list = createTestList();
  const refresh = list.store.getState().refreshItems();

  list.store.getState().updateItems((items) => [{ id: 'new' }, ...items]);
  list.requests[0]?.resolve(createPage(['a']));
  await refresh;

  expect(list.getIds()).toEqual(['new', 'a']);
});
