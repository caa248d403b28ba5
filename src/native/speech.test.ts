jest.mock('react-native-tts', () => ({
  getInitStatus: jest.fn(),
  setIgnoreSilentSwitch: jest.fn(),
  setDucking: jest.fn(),
  setDefaultLanguage: jest.fn(async () => 'success'),
  stop: jest.fn(),
  speak: jest.fn(),
}));

const flushPromises = () => new Promise(setImmediate);

/** Loads the adapter afresh, over an engine that queues utterances until it is stopped. */
function loadSpeech() {
  jest.resetModules();
  const engine = jest.requireMock('react-native-tts');
  const queue = [];
  engine.speak.mockImplementation(async (text) => queue.push(text));
  engine.stop.mockImplementation(async () => queue.splice(0));
  return { speech: jest.requireActual('./speech').speech, engine, queue };
}

afterEach(() => jest.restoreAllMocks());

test('a prompt replaces the one in progress', async () => {
  const { speech, queue } = loadSpeech();
  speech.speak('In one mile, turn left');
  await flushPromises();

  speech.speak('Turn left');
  await flushPromises();

  expect(queue).toEqual(['Turn left']);
});

test('only the latest prompt is spoken once the engine is ready', async () => {
  const { speech, queue } = loadSpeech();

  speech.speak('Drive west');
  speech.speak('Turn left');
  await flushPromises();

  expect(queue).toEqual(['Turn left']);
});

test('stop cancels a prompt that waits for the engine', async () => {
  const { speech, engine } = loadSpeech();

  speech.speak('Drive west');
  speech.stop();
  await flushPromises();

  expect(engine.speak).not.toHaveBeenCalled();
});

test('prompts are audible in silent mode and over other audio', async () => {
  const { speech, engine } = loadSpeech();

  speech.speak('Drive west');
  await flushPromises();

  expect(engine.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  expect(engine.setDucking).toHaveBeenCalledWith(true);
});

test('a phone without a US English voice still speaks', async () => {
  const { speech, engine, queue } = loadSpeech();
  jest.spyOn(console, 'warn').mockImplementation();
  engine.setDefaultLanguage.mockRejectedValue(new Error('lang_missing_data'));

  speech.speak('Drive west');
  await flushPromises();

  expect(queue).toEqual(['Drive west']);
});
