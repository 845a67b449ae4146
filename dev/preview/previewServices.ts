import type { Services } from '../../src/services/types';
import { createFakeMotion } from '../fakeMotion';
import { createFakeNotifications } from '../fakeNotifications';
import { createBrowserFiles } from './browserFiles';
import { getFontScaleParameter } from './queryParameters';

export function createPreviewServices(): Partial<Services> {
  const fontScale = getFontScaleParameter();
  return {
    accessibility: {
      getFontScale: () => fontScale,
      subscribeToFontScale: () => () => {},
      announce: () => {},
      focusView: (view) => (view as HTMLElement).focus(),
    },
    files: createBrowserFiles(),
    motion: createFakeMotion(),
    notifications: createFakeNotifications(),
  };
}
