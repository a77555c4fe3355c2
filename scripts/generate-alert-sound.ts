import { writeFile } from 'node:fs/promises';
// oxlint-disable-next-line import/default -- Node loads the CommonJS build, which has no named exports.
import wavefile from 'wavefile';

const SAMPLE_RATE = 16_000;
const DURATION_SECONDS = 1.1;
const NOTES = [
  { frequency: 784, startSeconds: 0 },
  { frequency: 988, startSeconds: 0.14 },
  { frequency: 1319, startSeconds: 0.28 },
];

function getAmplitude(seconds: number): number {
  return NOTES.reduce((sum, { frequency, startSeconds }) => {
    const elapsed = Math.max(0, seconds - startSeconds);
    return sum + 0.55 * Math.exp(-6 * elapsed) * Math.sin(2 * Math.PI * frequency * elapsed);
  }, 0);
}

const samples = Int16Array.from(
  { length: SAMPLE_RATE * DURATION_SECONDS },
  (_, index) => getAmplitude(index / SAMPLE_RATE) * 0x7fff,
);
const wave = new wavefile.WaveFile();
wave.fromScratch(1, SAMPLE_RATE, '16', samples);
await writeFile('app/assets/alert.wav', wave.toBuffer());
