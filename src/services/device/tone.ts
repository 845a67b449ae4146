import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { ToneService } from '../types';

export function createDeviceTone(): ToneService {
  let player: AudioPlayer | undefined;

  async function loadPlayer(): Promise<AudioPlayer> {
    if (!player) {
      // Both fields go in one call, because iOS resets the fields that a call omits.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    }
    // Speech shares the iOS audio session, so deactivating it after the tone would cut a cue.
    player ??= createAudioPlayer(require('../../../assets/end-tone.wav'), {
      keepAudioSessionActive: true,
    });
    return player;
  }

  return {
    async prepare() {
      await loadPlayer();
    },

    async play() {
      const loadedPlayer = await loadPlayer();
      // A player stays at the end of its source after playback.
      await loadedPlayer.seekTo(0);
      loadedPlayer.play();
    },
  };
}
