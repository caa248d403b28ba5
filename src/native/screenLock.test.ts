import { screenLock } from './screenLock';

const mockActiveTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

test('the screen stays on until every request is released', () => {
  const [releaseFirst, releaseSecond] = [screenLock.preventLock(), screenLock.preventLock()];

  releaseFirst();
  expect(mockActiveTags.size).toBe(1);

  releaseSecond();
  expect(mockActiveTags.size).toBe(0);
});
