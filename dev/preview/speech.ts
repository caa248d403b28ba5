import { create } from 'zustand';
import type { SpeechService } from '../../src/shared/services/device';

/** Every prompt so far, newest first. */
export const useSpokenTexts = create<{ texts: string[] }>(() => ({ texts: [] }));

export const previewSpeech: SpeechService = {
  speak: (text) => {
    useSpokenTexts.setState(({ texts }) => ({ texts: [text, ...texts] }));
    speechSynthesis.cancel();
    speechSynthesis.speak(new SpeechSynthesisUtterance(text));
  },
  stop: () => speechSynthesis.cancel(),
};
