import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform, ScrollView, TextInput } from 'react-native';
import { DialogProvider, useConfirm } from '../../context/DialogContext';
import { i18n } from '../../utils/i18n';
import { showSuccess } from '../../utils/toast';
import { Button } from './Button';
import { FormScroll } from './FormScroll';
import { Sheet } from './Sheet';
import { FieldError, fieldBox } from './TextField';
import { Toasts } from './Toasts';

test('a count of one is worded in both languages, though the engine has no plural rules', () => {
  i18n.addResources('ja', 'test', { left_other: '残り{{count}}人' });
  i18n.addResources('en', 'test', { left_one: '1 place', left_other: '{{count}} places' });
  const words = ['ja', 'en'].flatMap((lng) => [1, 2].map((count) => i18n.t('test:left', { lng, count })));
  expect(words).toEqual(['残り1人', '残り2人', '1 place', '2 places']);
});

test('a question asked from a sheet needs no second modal on iOS', async () => {
  const onAnswer = jest.fn();
  function Asker() {
    const confirm = useConfirm();
    return (
      <Sheet title="フォルダ">
        <Button
          label="削除"
          onPress={() => confirm({ title: '削除しますか？', confirmLabel: 'はい' }).then(onAnswer)}
        />
      </Sheet>
    );
  }
  render(
    <DialogProvider>
      <NavigationContainer>
        <Asker />
      </NavigationContainer>
    </DialogProvider>,
  );
  fireEvent.press(await screen.findByRole('button', { name: '削除' }));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.select({ ios: 1, android: 2 }));
  fireEvent.press(screen.getByRole('button', { name: 'はい' }));
  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(true));
});

test('when the keyboard shortens a form, it scrolls only as far as the field being typed in', () => {
  const field = { measureLayout: (within, report) => report(0, 500, 358, 54) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<FormScroll />);
  const view = screen.UNSAFE_getByType(ScrollView);
  for (const height of [700, 400]) fireEvent(view, 'layout', { nativeEvent: { layout: { height } } });
  expect(view.instance.scrollTo.mock.calls).toEqual([[{ y: 194 }]]);
});

test('the screen reader says field errors and toasts', async () => {
  jest.useFakeTimers();
  render(
    <>
      <FieldError error="入力してください。" />
      <Toasts />
    </>,
  );
  await act(async () => showSuccess('保存しました。'));
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['入力してください。'],
    ['保存しました。'],
  ]);
});

test('a text field has no line height on a phone, where iOS would set its text too low', () => {
  // Tailwind's named sizes, such as `text-base`, bring a line height with them.
  const setsLineHeight = /^(leading-|text-(xs|sm|base|lg|\d?xl)$|text-.*\/)/;
  const classes = [fieldBox(), fieldBox('error')].flatMap((box) => box.split(' '));
  expect(classes).toContain('text-[1rem]');
  expect(classes.filter((name) => setsLineHeight.test(name))).toEqual([]);
});

test('the second half of a double tap reaches no other control, and starts no second request', async () => {
  const pressed = [];
  render(
    <>
      <Button label="増やす" onPress={() => pressed.push('増やす')} />
      <Button label="はい" onPress={() => pressed.push('はい')} />
      <Button label="再送" onPress={async () => pressed.push('再送')} />
    </>,
  );
  async function pressedBy(...taps) {
    for (const [name, timestamp, pageY = 400] of taps) {
      const nativeEvent = { pageX: 200, pageY, timestamp };
      await act(async () => fireEvent.press(screen.getByRole('button', { name }), { nativeEvent }));
    }
    return pressed.splice(0);
  }
  expect(await pressedBy(['増やす', 1000], ['増やす', 1200])).toEqual(['増やす', '増やす']);
  expect(await pressedBy(['増やす', 2000], ['はい', 2200])).toEqual(['増やす']);
  expect(await pressedBy(['増やす', 3000], ['はい', 3600])).toEqual(['増やす', 'はい']);
  expect(await pressedBy(['増やす', 5000], ['はい', 5200, 450])).toEqual(['増やす', 'はい']);
  expect(await pressedBy(['再送', 6000], ['再送', 6200], ['再送', 6600])).toEqual(['再送', '再送']);
});
