import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Text } from 'react-native';
import { useDiscardGuard } from '../../src/hooks/useDiscardGuard';

const Stack = createNativeStackNavigator();

function Form({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const { discardDialog, disableGuard } = useDiscardGuard(isDirty);

  function handleSave() {
    disableGuard();
    navigation.goBack();
  }

  return (
    <>
      <Text>Form content</Text>
      <Button title="Back" onPress={() => navigation.goBack()} />
      <Button title="Save" onPress={handleSave} />
      {discardDialog}
    </>
  );
}

function renderForm({ isDirty }: { isDirty: boolean }) {
  render(
    <NavigationContainer
      initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
    >
      <Stack.Navigator>
        <Stack.Screen name="List">
          {() => <Text>List content</Text>}
        </Stack.Screen>
        <Stack.Screen name="Form">
          {() => <Form isDirty={isDirty} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

const pressButton = (name: string) =>
  fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('removes an unchanged form without a dialog', () => {
  renderForm({ isDirty: false });

  pressButton('Back');

  expect(screen.queryByText('Form content')).toBeNull();
});

test('retains a dirty form after Keep editing', () => {
  renderForm({ isDirty: true });

  pressButton('Back');
  pressButton('Keep editing');

  expect(screen.getByText('Form content')).toBeOnTheScreen();
});

test('removes a dirty form after Discard', () => {
  renderForm({ isDirty: true });

  pressButton('Back');
  pressButton('Discard');

  expect(screen.queryByText('Form content')).toBeNull();
});

test('removes a dirty form without a dialog after disableGuard', () => {
  renderForm({ isDirty: true });

  pressButton('Save');

  expect(screen.queryByText('Form content')).toBeNull();
});
