import { CommonActions } from '@react-navigation/native';

import type { AppServices } from '../../src/createAppServices';
import { navigationRef } from '../../src/navigation/navigationRef';
import { refreshDevice } from '../../src/store/device/deviceThunks';
import { verifyCode } from '../../src/store/session/sessionThunks';
import { syncNow } from '../../src/store/sync/syncThunks';
import type { PreviewHandle } from '../previewHandle';
import type { BrowserPlatformServices } from './createBrowserPlatformServices';
import { updateSettings } from './previewSettings';

export function createPreviewHandle(
  { store }: AppServices,
  { appLifecycle, localNotifications }: BrowserPlatformServices,
): PreviewHandle {
  return {
    async updateSettings(settings) {
      updateSettings(settings);
      // A phone's app reads its permissions again on return from the system settings.
      await store.dispatch(refreshDevice());
    },
    async signIn({ phone, code }) {
      await store.dispatch(verifyCode(phone, code));
      await store.dispatch(syncNow());
    },
    getIsReady: () => navigationRef.isReady(),
    navigate: (name, params) =>
      navigationRef.dispatch(
        CommonActions.navigate(name, params, { pop: name === 'Tabs' }),
      ),
    setForeground: isForeground => appLifecycle.setIsForeground(isForeground),
    getScheduledNotifications: () => localNotifications.getScheduled(),
    getDisplayedNotifications: () => localNotifications.displayed,
    pressNotification: target => localNotifications.pressNotification(target),
    setLaunchNotification: target => localNotifications.setLaunchTarget(target),
  };
}
