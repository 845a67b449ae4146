const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;
const WAV_HEADER_BYTES = 44;

/** A low fundamental, because hearing loss with age starts at high frequencies. */
const FUNDAMENTAL_HZ = 520;
/** The first terms of a square wave. Phone speakers reproduce them better than the fundamental. */
const HARMONIC_NUMBERS = [1, 3, 5, 7];
const PEAK_AMPLITUDE = 0.9;

const PULSE_COUNT = 3;
const PULSE_DURATION_SEC = 0.18;
const PULSE_PERIOD_SEC = 0.26;
/** Each pulse fades in and out, so that its edges do not click. */
const FADE_DURATION_SEC = 0.008;

function calculateWaveform(timeSec: number): number {
  const phase = 2 * Math.PI * FUNDAMENTAL_HZ * timeSec;
  return HARMONIC_NUMBERS.reduce((sum, harmonic) => sum + Math.sin(harmonic * phase) / harmonic, 0);
}

function calculateEnvelope(timeSec: number): number {
  const pulseTimeSec = timeSec % PULSE_PERIOD_SEC;
  const edgeDistanceSec = Math.min(pulseTimeSec, PULSE_DURATION_SEC - pulseTimeSec);
  return Math.max(0, Math.min(1, edgeDistanceSec / FADE_DURATION_SEC));
}

/** Encodes `samples`, each from -1 to 1, as 16-bit mono PCM. */
function encodeWav(samples: readonly number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // Format: PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    const offset = WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE;
    wav.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), offset);
  });
  return wav;
}

export function createEndToneWav(): Buffer {
  const sampleCount = Math.round(PULSE_COUNT * PULSE_PERIOD_SEC * SAMPLE_RATE_HZ);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    return PEAK_AMPLITUDE * calculateEnvelope(timeSec) * calculateWaveform(timeSec);
  });
  return encodeWav(samples);
}
