import type { ReactElement } from 'react';
import FlashMessage, {
  type MessageComponentProps,
} from 'react-native-flash-message';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useTabBarInset, useTabBarOffset } from '../../hooks/useTabBarInset';

function ToastContainer({
  message,
  renderCustomContent,
}: MessageComponentProps): ReactElement {
  const tabBarOffset = useTabBarOffset();

  return (
    <KeyboardStickyView offset={{ opened: tabBarOffset }}>
      <Animated.View entering={FadeInDown.duration(180)}>
        {renderCustomContent?.({ message: message.message })}
      </Animated.View>
    </KeyboardStickyView>
  );
}

export default function ToastHost(): ReactElement {
  const bottom = useTabBarInset();

  // FlashMessage's own exit animation would remove a toast that is shown while it runs.
  return (
    <FlashMessage
      animated={false}
      position={{ bottom }}
      MessageComponent={ToastContainer}
    />
  );
}
