import * as Speech from 'expo-speech';

import { SPEECH_ENGINE_TIMEOUT_MS, SPEECH_LANGUAGE } from '../../constants/device';
import type { SpeechService } from '../types';

/** Listing the voices starts Android's engine. Resolves on success, failure or timeout. */
function startEngine(): Promise<void> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(finishWaiting, SPEECH_ENGINE_TIMEOUT_MS);
    Speech.getAvailableVoicesAsync().then(finishWaiting, finishWaiting);

    function finishWaiting(): void {
      clearTimeout(timeoutId);
      resolve();
    }
  });
}

export function createDeviceSpeech(): SpeechService {
  let engineStartup: Promise<void> | undefined;
  let latestRequestId = 0;

  function prepare(): Promise<void> {
    engineStartup ??= startEngine();
    return engineStartup;
  }

  return {
    prepare,

    async speak(text) {
      const requestId = ++latestRequestId;
      // Android queues utterances while its engine starts, and `Speech.stop` does not clear them.
      await prepare();
      await Speech.stop();
      if (requestId === latestRequestId) {
        Speech.speak(text, { language: SPEECH_LANGUAGE });
      }
    },

    async stop() {
      // Supersedes a `speak` call that is still waiting.
      latestRequestId += 1;
      await Speech.stop();
    },
  };
}
