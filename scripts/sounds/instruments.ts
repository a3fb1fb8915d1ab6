/** The sample value `time` seconds after a note of `frequency` hertz starts. */
export type Instrument = (frequency: number, time: number) => number;

type Partial = readonly [frequencyRatio: number, gain: number, decaySeconds: number];

function createStruckInstrument(attackSeconds: number, partials: Partial[]): Instrument {
  return (frequency, time) => {
    let value = 0;
    for (const [ratio, gain, decaySeconds] of partials) {
      value +=
        gain * Math.exp(-time / decaySeconds) * Math.sin(2 * Math.PI * frequency * ratio * time);
    }
    return value * (1 - Math.exp(-time / attackSeconds));
  };
}

/** A wooden xylophone with padded mallets. */
export const GAMBANG = createStruckInstrument(0.002, [
  [1, 1, 0.16],
  [2, 0.1, 0.08],
  [3.95, 0.12, 0.03],
]);

/** A bronze metallophone. Its detuned second partial makes the slow beating of a gamelan. */
export const SARON = createStruckInstrument(0.004, [
  [1, 0.7, 0.7],
  [1.006, 0.3, 0.7],
  [2.01, 0.1, 0.3],
  [2.76, 0.07, 0.15],
]);

export const GONG = createStruckInstrument(0.025, [
  [1, 0.7, 1.1],
  [1.015, 0.3, 1.1],
  [2, 0.35, 0.8],
  [3.01, 0.15, 0.5],
]);

export const WOODBLOCK = createStruckInstrument(0.001, [
  [1, 1, 0.018],
  [2.4, 0.25, 0.008],
]);

const BAMBOO_TUBES = createStruckInstrument(0.004, [
  [1, 1, 0.06],
  [2, 0.4, 0.04],
  [3, 0.06, 0.02],
]);
const SHAKE_INTERVAL_SECONDS = 0.075;
const SHAKE_GAINS = [0.6, 0.7, 1, 0.75, 0.9, 0.6, 0.65, 0.4, 0.35, 0.2];

/** Two bamboo tubes an octave apart, shaken. */
export const ANGKLUNG: Instrument = (frequency, time) =>
  SHAKE_GAINS.reduce((value, gain, index) => {
    const strikeTime = time - index * SHAKE_INTERVAL_SECONDS;
    return strikeTime < 0 ? value : value + gain * BAMBOO_TUBES(frequency, strikeTime);
  }, 0);

/** A sine wave whose pitch rises as it decays. */
export const BUBBLE: Instrument = (frequency, time) =>
  Math.sin(2 * Math.PI * frequency * (time + 9 * time ** 2)) *
  Math.exp(-time / 0.03) *
  (1 - Math.exp(-time / 0.003));
