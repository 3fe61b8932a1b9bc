/** The top-left and bottom-right colour stops. */
export type Gradient = readonly [string, string];

export const gradients = {
  brand: ['#7C73FF', '#F1568B'],
  amber: ['#C98314', '#B8561C'],
  green: ['#4F9E3B', '#178159'],
  teal: ['#12A17C', '#0C7F8C'],
  cyan: ['#1795B9', '#2768CF'],
  blue: ['#3897F0', '#4A5AE8'],
  violet: ['#8B5CF6', '#5B45E6'],
  purple: ['#BF4FD6', '#7B3FE1'],
  pink: ['#F0568C', '#C23090'],
  orange: ['#E87A2B', '#D7463D'],
} as const satisfies Record<string, Gradient>;

const AVATAR_GRADIENTS = Object.values(gradients).filter(
  gradient => gradient !== gradients.brand,
);
const HASH_MODULUS = 1_000_003;

/** The same `id` gets the same gradient on every device. */
export function getAvatarGradient(id: string): Gradient {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * 31 + id.charCodeAt(index)) % HASH_MODULUS;
  }
  return AVATAR_GRADIENTS[hash % AVATAR_GRADIENTS.length] ?? gradients.violet;
}
