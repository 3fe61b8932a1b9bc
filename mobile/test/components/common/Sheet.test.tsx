import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { Text } from 'react-native';
import { NativeViewGestureHandler } from 'react-native-gesture-handler';
import MenuSheet from '../../../src/components/common/MenuSheet';
import Sheet from '../../../src/components/common/Sheet';

function NoteSheet({ isVisible = true, isDirty = false, onClose = () => {} }) {
  return (
    <Sheet isVisible={isVisible} isDirty={isDirty} onClose={onClose}>
      <Text>Note</Text>
    </Sheet>
  );
}

const pressButton = (name: string) =>
  fireEventAsync.press(screen.getByRole('button', { name }));

/** The exit animation's timer causes a render, which starts the dismissal's timer. */
async function finishAnimation() {
  await act(async () => jest.advanceTimersByTime(1000));
  await act(async () => jest.advanceTimersByTime(1000));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('calls onClose when the backdrop is pressed', async () => {
  const onClose = jest.fn();
  await renderAsync(<NoteSheet onClose={onClose} />);

  await pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('calls onClose when VoiceOver activates the backdrop', async () => {
  const onClose = jest.fn();
  await renderAsync(<NoteSheet onClose={onClose} />);

  await fireEventAsync(
    screen.getByRole('button', { name: 'Close' }),
    'accessibilityTap',
  );

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('calls onClose of a dirty sheet only after Discard', async () => {
  const onClose = jest.fn();
  await renderAsync(<NoteSheet isDirty onClose={onClose} />);

  await pressButton('Close');
  expect(onClose).not.toHaveBeenCalled();

  await pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

// Gesture Handler 3 ignores ActionSheet's simultaneousHandlers prop, and the pan then cancels every scroll.
test('lets its content scroll during the pan gesture', async () => {
  await renderAsync(<NoteSheet />);

  const scrollHandler = screen.UNSAFE_getByType(NativeViewGestureHandler);

  const [panRef] = scrollHandler.props.simultaneousHandlers;
  expect(panRef.current.handlerName).toBe('PanGestureHandler');
});

test('unmounts its children when isVisible becomes false', async () => {
  await renderAsync(<NoteSheet />);

  await screen.rerenderAsync(<NoteSheet isVisible={false} />);
  await finishAnimation();

  expect(screen.queryByText('Note')).toBeNull();
});

test('reopens when isVisible becomes true during the exit animation', async () => {
  await renderAsync(<NoteSheet />);
  await screen.rerenderAsync(<NoteSheet isVisible={false} />);

  await screen.rerenderAsync(<NoteSheet />);
  await finishAnimation();

  expect(screen.getByText('Note')).toBeOnTheScreen();
});

test('MenuSheet runs the pressed item only after it is hidden', async () => {
  const onPress = jest.fn();
  function Menu() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <MenuSheet
        isVisible={isVisible}
        items={[{ icon: Archive, label: 'Archive', onPress }]}
        onClose={() => setIsVisible(false)}
      />
    );
  }
  await renderAsync(<Menu />);

  await pressButton('Archive');
  expect(onPress).not.toHaveBeenCalled();

  await finishAnimation();
  expect(onPress).toHaveBeenCalledTimes(1);
});
