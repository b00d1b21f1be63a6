import { act, render } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { Sheet } from '@/common/components';
import { renderScreen } from '@/testing';
import { keyControls } from '@/testing/hardwareKeys';
import { HardwareKeys } from './keys';
import { useFieldInView } from './useFieldInView';

const focus = (field) => jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);

afterEach(() => focus(null));

describe('when the keyboard leaves a form 300 points, from 100 down', () => {
  const scrollTo = jest.fn();
  beforeEach(() => scrollTo.mockClear());

  function Form() {
    const { ref, innerViewRef } = useFieldInView('screen');
    useImperativeHandle(innerViewRef, () => ({}));
    useImperativeHandle(ref, () => ({
      scrollTo,
      getNativeScrollRef: () => ({ measureInWindow: (answer) => answer(0, 100, 390, 300) }),
    }));
    return null;
  }

  function typeInField({ offset, height, scrolled = 0 }) {
    focus({
      measureLayout: (_content, answer) => answer(0, offset, 350, height),
      measureInWindow: (answer) => answer(0, 100 + offset - scrolled, 350, height),
    });
    return act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400 } }));
  }

  test.each([
    ['a covered field comes up with its error line', { offset: 500, height: 92, scrolled: 50 }, [[{ y: 324 }]]],
    ['a field that is taller shows its top', { offset: 200, height: 400 }, [[{ y: 200 }]]],
    ['a field in view stays where it is', { offset: 500, height: 92, scrolled: 450 }, []],
  ])('%s', async (_, field, scrolls) => {
    await renderScreen(<Form />);
    await typeInField(field);
    expect(scrollTo.mock.calls).toEqual(scrolls);
  });

  test("the form stays still under a sheet's field", async () => {
    await renderScreen(
      <>
        <Form />
        <Sheet title="Log time" onClose={() => {}} />
      </>,
    );
    await typeInField({ offset: 500, height: 92 });
    expect(scrollTo).not.toHaveBeenCalled();
  });
});

test.each([
  ['takes the focus', null, 1],
  ['leaves the focus with a field, as when a phone is turned in mid-sentence', {}, 0],
])('the listener for hardware keys %s', (_, field, starts) => {
  focus(field);
  keyControls.startListening.mockClear();
  render(<HardwareKeys />);
  expect(keyControls.startListening).toHaveBeenCalledTimes(starts);
});
