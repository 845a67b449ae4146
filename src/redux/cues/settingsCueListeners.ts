import { SPOKEN_TEXT } from '../../services/text/spokenText';
import type { StartListening } from '../types';
import { settingsChanged } from '../userData/userDataSlice';
import { playCue, prepareCues } from './cueThunks';

/** Plays a sample when voice or vibration is switched on. */
export function addSettingsCueListeners(startListening: StartListening): void {
  startListening({
    actionCreator: settingsChanged,
    effect: ({ payload: change }, { dispatch }) => {
      if (change.hapticsOn) dispatch(playCue({ haptic: 'pulse' }));
      if (change.voiceOn) {
        dispatch(prepareCues());
        dispatch(playCue({ speech: SPOKEN_TEXT.voiceOn }));
      }
    },
  });
}
