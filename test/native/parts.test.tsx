import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Dimensions,
  Modal,
  Platform,
  StyleSheet,
} from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Button, Field, Notice, Questions, Sheet, Spotlight, useAsk } from '@/components/ui';

const show = (part) =>
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <Questions>{part}</Questions>
    </SafeAreaInsetsContext>,
  );

const loadSheet = (onClose = jest.fn()) => (
  <Sheet title="Load of this set" onClose={onClose} footer={<Button label="Save" />}>
    <Field label="Load" inputMode="decimal" />
  </Sheet>
);

afterEach(() => jest.restoreAllMocks());

test('on iOS a sheet presents no view controller, so sheets can open and close together', () => {
  show(loadSheet());
  expect(screen.getByLabelText('Load')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('on Android the back button closes a sheet', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onClose = jest.fn();
  show(loadSheet(onClose));
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('on Android the back button answers a question with no, and leaves the screen in place', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onAnswer = jest.fn();
  function Asker() {
    const ask = useAsk();
    const question = { title: 'Delete?', message: 'It goes for good.', yes: 'Delete' };
    return <Button label="Ask" onPress={() => ask(question).then(onAnswer)} />;
  }
  show(<Asker />);
  fireEvent.press(screen.getByText('Ask'));
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(onAnswer).toHaveBeenCalledWith(false);
});

test('a keyboard that leaves room for one field hides the title and the button until it goes', () => {
  show(loadSheet());
  const leaveRoom = (room) => {
    const endCoordinates = { height: Dimensions.get('window').height - room, screenY: room };
    act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));
  };
  leaveRoom(400);
  expect(screen.getByText('Save')).toBeOnTheScreen();
  leaveRoom(150);
  expect(screen.queryByText('Save')).toBeNull();
  expect(screen.getByLabelText('Load')).toHaveProp('enterKeyHint', 'done');
  act(() => DeviceEventEmitter.emit('keyboardWillHide'));
  expect(screen.getByText('Save')).toBeOnTheScreen();
});

test('a unit has no line height of its own, which on Android would crop its figure', () => {
  show(<Spotlight label="Best" value="0.80" unit="m/s" />);
  const lineHeightOf = (text) => StyleSheet.flatten(screen.getByText(text).props.style).lineHeight;
  expect(lineHeightOf(/0\.80/)).toBe(58);
  expect(lineHeightOf('m/s')).toBeUndefined();
});

test('a screen reader is told of a problem and of a refused field, and not of a plain notice', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  show(
    <>
      <Notice problem title="Encoder disconnected" message="Finished reps are kept." />
      <Notice title="Low confidence" />
      <Field label="Load" error="Enter a number." />
    </>,
  );
  expect(announce.mock.calls.flat()).toEqual([
    'Encoder disconnected. Finished reps are kept.',
    'Load: Enter a number.',
  ]);
});
