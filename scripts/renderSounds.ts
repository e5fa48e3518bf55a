// Synthesises the timer's beeps and its silent track as 16-bit mono WAV files.
import { writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'src/assets/sounds';
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 0.8 * 0x7fff;

/** A tone without a fade at each end clicks. */
const FADE_IN_SEC = 0.005;
const FADE_OUT_SEC = 0.04;

/** A frequency of 0 is silence. */
type Tone = [frequencyHz: number, durationSec: number];

const TONES_BY_SOUND: Record<string, Tone[]> = {
  countdown: [[880, 0.09]],
  work: [
    [988, 0.1],
    [1319, 0.3],
  ],
  rest: [
    [659, 0.16],
    [494, 0.3],
  ],
  'switch-sides': [
    [1047, 0.09],
    [0, 0.05],
    [1047, 0.09],
  ],
  finish: [
    [523, 0.13],
    [659, 0.13],
    [784, 0.13],
    [1047, 0.45],
  ],
  silence: [[0, 5]],
};

function synthesizeTone([frequencyHz, durationSec]: Tone): number[] {
  const length = Math.round(durationSec * SAMPLE_RATE_HZ);
  return Array.from({ length }, (_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ;
    const gain = Math.min(
      1,
      timeSec / FADE_IN_SEC,
      (durationSec - timeSec) / FADE_OUT_SEC,
    );
    const phase = 2 * Math.PI * frequencyHz * timeSec;
    return Math.round(PEAK_AMPLITUDE * gain * Math.sin(phase));
  });
}

function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, sampleIndex) =>
    file.writeInt16LE(
      sample,
      WAV_HEADER_BYTES + sampleIndex * BYTES_PER_SAMPLE,
    ),
  );
  return file;
}

for (const [soundName, tones] of Object.entries(TONES_BY_SOUND)) {
  const wav = encodeWav(tones.flatMap(synthesizeTone));
  writeFileSync(`${OUTPUT_DIRECTORY}/${soundName}.wav`, wav);
}
