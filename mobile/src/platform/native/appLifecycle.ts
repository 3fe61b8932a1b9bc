import { AppState } from 'react-native';
import type { AppLifecycle } from '../device';

// iOS reports `inactive` during launch and under a system dialog, while the app is still on screen.
function getIsForeground(state: string | null): boolean {
  return state === 'active' || state === 'inactive';
}

export const appLifecycle: AppLifecycle = {
  getIsForeground: () => getIsForeground(AppState.currentState),

  onChange(listener) {
    let wasForeground = getIsForeground(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = getIsForeground(state);
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
