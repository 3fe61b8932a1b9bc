import type { Unsubscribe } from '../../platform/common';
import type { PlatformServices } from '../../platform/PlatformServices';
import { deviceChanged } from '../device/deviceSlice';
import { refreshDevice, refreshTime } from '../device/deviceThunks';
import type { AppDispatch } from '../store';

const MS_PER_MINUTE = 60_000;

/** Keeps the device slice current. */
export function watchDevice(
  dispatch: AppDispatch,
  { appLifecycle, clock, connectivity, crashReporter }: PlatformServices,
): Unsubscribe {
  let minuteTimer: ReturnType<typeof setTimeout> | undefined;

  // Midnight falls on a whole minute. The same timer detects a new clock setting or time zone.
  function scheduleTimeRefresh(): void {
    minuteTimer = setTimeout(
      () => {
        dispatch(refreshTime());
        scheduleTimeRefresh();
      },
      MS_PER_MINUTE - (clock.getNow().getTime() % MS_PER_MINUTE),
    );
  }

  function setIsForeground(isForeground: boolean): void {
    clearTimeout(minuteTimer);
    dispatch(deviceChanged({ isForeground }));
    if (isForeground) {
      scheduleTimeRefresh();
    }
  }

  setIsForeground(appLifecycle.getIsForeground());
  const subscriptions = [
    connectivity.onChange(isOnline => dispatch(deviceChanged({ isOnline }))),
    appLifecycle.onChange(isForeground => {
      if (isForeground) {
        dispatch(refreshDevice()).catch(error =>
          crashReporter.reportError(error, 'refreshDevice'),
        );
      }
      setIsForeground(isForeground);
    }),
  ];

  return () => {
    clearTimeout(minuteTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
