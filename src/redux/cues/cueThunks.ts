import type { AppThunk } from '../types';
import { selectSettings } from '../userData/userDataSelectors';

interface Cue {
  speech?: string;
  haptic?: 'pulse' | 'alert';
  hasTone?: boolean;
}

/** A failed cue must not stop a test or the other cues. */
async function ignoreFailure(operation: () => Promise<void>): Promise<void> {
  try {
    await operation();
  } catch {
    // The screen shows everything that a cue conveys.
  }
}

/** Plays the parts of `cue` that the settings allow. The tone has no setting. */
export function playCue(cue: Cue): AppThunk {
  return (_dispatch, getState, { accessibility, haptics, speech, tone }) => {
    const { voiceOn, hapticsOn } = selectSettings(getState());
    const text = cue.speech;
    if (cue.hasTone) void ignoreFailure(() => tone.play());
    if (hapticsOn && cue.haptic === 'pulse') void ignoreFailure(() => haptics.playPulse());
    if (hapticsOn && cue.haptic === 'alert') void ignoreFailure(() => haptics.playAlert());
    if (voiceOn && text) void ignoreFailure(() => speech.speak(text));
    // Screen-reader users often turn the voice off, to avoid hearing two at once.
    if (!voiceOn && text) accessibility.announce(text);
  };
}

/** The cue for a count or a countdown number. */
export function playNumberCue(value: number): AppThunk {
  return playCue({ speech: String(value), haptic: 'pulse' });
}

/** Speaks on the user's request, whatever the voice setting. */
export function speakText(text: string): AppThunk {
  return (_dispatch, _getState, { speech }) => void ignoreFailure(() => speech.speak(text));
}

export function stopSpeech(): AppThunk {
  return (_dispatch, _getState, { speech }) => void ignoreFailure(() => speech.stop());
}

export function prepareCues(): AppThunk {
  return (_dispatch, _getState, { speech, tone }) => {
    void ignoreFailure(() => tone.prepare());
    void ignoreFailure(() => speech.prepare());
  };
}
