import type { Haptics } from '../../src/platform/device';

type HapticEffect = Parameters<Haptics['trigger']>[0];

export class FakeHaptics implements Haptics {
  readonly effects: HapticEffect[] = [];

  trigger(effect: HapticEffect): void {
    this.effects.push(effect);
  }
}
