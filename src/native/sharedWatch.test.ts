import { createSharedWatch } from './sharedWatch';

function buildWatch() {
  const stopWatch = jest.fn();
  const startWatch = jest.fn(() => stopWatch);
  return { ...createSharedWatch(startWatch), startWatch, stopWatch };
}

test('two listeners share one native watch', () => {
  const { subscribe, emit, startWatch } = buildWatch();
  const values = [];
  subscribe((value) => values.push(`first ${value}`));
  subscribe((value) => values.push(`second ${value}`));

  emit(7);

  expect(values).toEqual(['first 7', 'second 7']);
  expect(startWatch).toHaveBeenCalledTimes(1);
});

test('the native watch stops with its last listener', () => {
  const { subscribe, stopWatch } = buildWatch();
  const [unsubscribeFirst, unsubscribeSecond] = [subscribe(jest.fn()), subscribe(jest.fn())];

  unsubscribeFirst();
  expect(stopWatch).not.toHaveBeenCalled();

  unsubscribeSecond();
  expect(stopWatch).toHaveBeenCalledTimes(1);
});

test('a later listener restarts the native watch', () => {
  const { subscribe, startWatch } = buildWatch();
  subscribe(jest.fn())();

  subscribe(jest.fn());

  expect(startWatch).toHaveBeenCalledTimes(2);
});
