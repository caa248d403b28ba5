import Tts from 'react-native-tts';
import type { SpeechService } from '../shared/services/device';

const PROMPT_LANGUAGE = 'en-US';

let enginePreparation: Promise<void> | undefined;
let latestRequestId = 0;

function logFailure(error: unknown): void {
  console.warn('Speech failed', error);
}

async function prepareEngine(): Promise<void> {
  await Tts.getInitStatus();
  await Tts.setIgnoreSilentSwitch('ignore');
  await Tts.setDucking(true);
  // Without a voice for the language, the phone's default voice reads the prompts.
  await Tts.setDefaultLanguage(PROMPT_LANGUAGE).catch(logFailure);
}

/** Stops the current prompt, since the engine would queue behind it, then speaks `text` unless it is outdated. */
async function replacePrompt(text: string | null): Promise<void> {
  const requestId = ++latestRequestId;
  await enginePreparation;
  await Tts.stop();
  if (text !== null && requestId === latestRequestId) {
    // `speak` returns a promise, although its type says otherwise.
    await Tts.speak(text);
  }
}

export const speech: SpeechService = {
  speak: (text) => {
    enginePreparation ??= prepareEngine();
    replacePrompt(text).catch(logFailure);
  },
  stop: () => {
    if (enginePreparation !== undefined) {
      replacePrompt(null).catch(logFailure);
    }
  },
};
