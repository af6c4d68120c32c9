import { isSystemScreenOpen, trackSystemScreen } from './system-screens';

it('reports an open screen until the outermost one closes', async () => {
  const isOpenAfterPrompt = await trackSystemScreen(async () => {
    await trackSystemScreen(() => Promise.resolve());
    return isSystemScreenOpen();
  });

  expect(isOpenAfterPrompt).toBe(true);
});

it('reports no open screen after one fails', async () => {
  await Promise.allSettled([trackSystemScreen(() => Promise.reject(new Error('No camera')))]);

  expect(isSystemScreenOpen()).toBe(false);
});
