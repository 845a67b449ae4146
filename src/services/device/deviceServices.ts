import type { Services } from '../types';
import { createDeviceAccessibility } from './accessibility';
import { createDeviceApplication } from './application';
import { createDeviceBilling } from './billing';
import { createDeviceClock } from './clock';
import { createDeviceFiles } from './files';
import { createDeviceHaptics } from './haptics';
import { createDeviceKeepAwake } from './keepAwake';
import { createDeviceLifecycle } from './lifecycle';
import { createDeviceLinks } from './links';
import { createDeviceMotion } from './motion';
import { createDeviceNotifications } from './notifications';
import { createDeviceSpeech } from './speech';
import { createDeviceStorage } from './storage';
import { createDeviceTone } from './tone';

/** Calls no device module: each adapter first uses its module when one of its methods runs. */
export function createDeviceServices(): Services {
  return {
    accessibility: createDeviceAccessibility(),
    application: createDeviceApplication(),
    billing: createDeviceBilling(),
    clock: createDeviceClock(),
    files: createDeviceFiles(),
    haptics: createDeviceHaptics(),
    keepAwake: createDeviceKeepAwake(),
    lifecycle: createDeviceLifecycle(),
    links: createDeviceLinks(),
    motion: createDeviceMotion(),
    notifications: createDeviceNotifications(),
    speech: createDeviceSpeech(),
    storage: createDeviceStorage(),
    tone: createDeviceTone(),
  };
}
