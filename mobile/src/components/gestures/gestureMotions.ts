import type { GestureKind } from '../../types/api';

/** Each list holds evenly spaced keyframes. `x` and `y` are multiples of the icon's size. */
export interface Motion {
  /** The fractions of the whole animation at which this motion starts and ends. */
  range: [number, number];
  opacity?: number[];
  scaleX?: number[];
  scaleY?: number[];
  x?: number[];
  y?: number[];
  degrees?: number[];
}

export interface Particle {
  shape: 'arc' | 'ring' | 'heart' | 'sparkle';
  /** A multiple of the icon's size. */
  scale: number;
  motion: Motion;
}

function createUniformScale(
  keyframes: number[],
): Pick<Motion, 'scaleX' | 'scaleY'> {
  return { scaleX: keyframes, scaleY: keyframes };
}

/** `side` is -1 for the left arc, and 1 for its mirror image. */
function createClosingArc(side: number): Particle {
  return {
    shape: 'arc',
    scale: 1.5,
    motion: {
      range: [0, 1],
      opacity: [0, 1, 1, 1, 1, 1, 0],
      scaleX: [-side, -side],
      x: [0.8, 0.25, -0.12, -0.14, -0.12, 0, 0.15].map(x => x * side),
      degrees: [40 * side, 12 * side, 0, -9, 9, 0, 0],
    },
  };
}

function createRipple(start: number): Particle {
  return {
    shape: 'ring',
    scale: 2.6,
    motion: {
      range: [start, start + 0.5],
      opacity: [0, 0.6, 0.3, 0],
      ...createUniformScale([0.4, 0.7, 0.9, 1]),
    },
  };
}

function createRisingHeart(x: number, height: number, start: number): Particle {
  return {
    shape: 'heart',
    scale: 0.2 + height * 0.12,
    motion: {
      range: [start, start + 0.6],
      opacity: [0, 1, 1, 1, 0],
      x: [0, 0.6, 0.85, 0.95, 1].map(fraction => fraction * x),
      y: [0, 0.35, 0.65, 0.85, 1].map(fraction => -fraction * height),
      degrees: [0, x * 18],
    },
  };
}

function createTwinkle(
  x: number,
  y: number,
  scale: number,
  start: number,
): Particle {
  return {
    shape: 'sparkle',
    scale,
    motion: {
      range: [start, start + 0.55],
      opacity: [0, 1, 1, 0],
      ...createUniformScale([0.2, 1.1, 0.9, 0.2]),
      x: [x * 0.8, x],
      y: [y * 0.8, y],
      degrees: [0, 90],
    },
  };
}

/** Each ends with the icon at rest and no particle visible, which is all that reduced motion shows. */
export const GESTURE_MOTIONS: Record<
  GestureKind,
  { iconMotion: Motion; particles: Particle[] }
> = {
  hug: {
    iconMotion: {
      range: [0, 1],
      scaleX: [1, 1.1, 0.82, 0.8, 0.82, 1.08, 1],
      scaleY: [1, 1, 1.12, 1.14, 1.12, 0.96, 1],
      degrees: [0, 0, 0, -9, 9, 0, 0],
    },
    particles: [createClosingArc(-1), createClosingArc(1)],
  },
  love_surge: {
    iconMotion: {
      range: [0, 0.8],
      ...createUniformScale([1, 1.3, 0.95, 1.4, 1, 1.1, 1]),
    },
    particles: [
      createRipple(0.05),
      createRipple(0.3),
      createRisingHeart(-1.2, 1.1, 0.05),
      createRisingHeart(0.7, 1.7, 0.12),
      createRisingHeart(-0.5, 1.9, 0.2),
      createRisingHeart(1.3, 0.9, 0.27),
      createRisingHeart(0.1, 1.5, 0.34),
      createRisingHeart(-0.9, 1.5, 0.4),
    ],
  },
  thinking_of_you: {
    iconMotion: {
      range: [0, 1],
      y: [0, -0.1, -0.14, -0.08, 0],
      degrees: [0, -16, 14, -6, 0],
      ...createUniformScale([1, 1.15, 1.2, 1.1, 1]),
    },
    particles: [
      createTwinkle(-1.15, -0.2, 0.42, 0),
      createTwinkle(-0.65, -1.05, 0.3, 0.09),
      createTwinkle(0.3, -1.25, 0.46, 0.18),
      createTwinkle(1.1, -0.65, 0.32, 0.27),
      createTwinkle(1.2, 0.3, 0.4, 0.36),
      createTwinkle(-1.05, 0.5, 0.26, 0.45),
    ],
  },
};
