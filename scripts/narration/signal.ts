/** Mono samples from -1 to 1. */
export interface Signal {
  samples: Float32Array;
  sampleRate: number;
}

export function getRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, value) => sum + value * value, 0) / samples.length);
}

export function getPeak(samples: Float32Array): number {
  return samples.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

/** The RMS level of each whole block of `blockMs`. */
export function getBlockLevels({ samples, sampleRate }: Signal, blockMs: number): number[] {
  const blockLength = (blockMs * sampleRate) / 1000;
  return Array.from({ length: Math.floor(samples.length / blockLength) }, (_, index) =>
    getRms(samples.subarray(index * blockLength, (index + 1) * blockLength)),
  );
}
