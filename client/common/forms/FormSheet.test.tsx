import { act, fireEvent, screen } from '@testing-library/react-native';
import { createContext, Profiler, use, useState } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Modal } from 'react-native';
import { z } from 'zod';
import { ActionMenu, ErrorBoundary, Sheet, Text, TextField } from '@/common/components';
import { HardwareKeys } from '@/common/keyboard/keys';
import { pressHardwareKey, renderScreen } from '@/testing';
import { FormSheet, submitWith, TextControl, useSchemaForm } from '.';

const schema = z.object({ name: z.string() });

function TeamForm(props) {
  const form = useSchemaForm(schema, { name: '' });
  return (
    <>
      <HardwareKeys />
      <FormSheet title="Team" form={form} onSubmit={submitWith(form, jest.fn())} {...props}>
        <TextControl control={form.control} name="name" label="Name" />
      </FormSheet>
    </>
  );
}

test('Escape asks before dropping typed text, and a second Escape closes only the question', async () => {
  const onClose = jest.fn();
  const { user } = await renderScreen(<TeamForm onClose={onClose} />);
  await user.type(screen.getByLabelText('Name'), 'Office');

  pressHardwareKey('Escape');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  pressHardwareKey('Escape');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await user.press(screen.getByRole('button', { name: 'Discard' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a removal that fails says so and leaves the sheet open', async () => {
  const onClose = jest.fn();
  const removal = {
    label: 'Delete',
    title: 'Delete it?',
    message: 'For good.',
    remove: () => Promise.reject(new Error()),
  };
  const { user } = await renderScreen(<TeamForm onClose={onClose} removal={removal} />);

  await user.press(screen.getByRole('button', { name: 'Delete' }));
  await user.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

describe('the host of all sheets', () => {
  const headings = () => screen.queryAllByRole('heading').map(({ props }) => props.children);
  const Room = createContext('nowhere');
  const RoomName = () => <Text>{use(Room)}</Text>;

  function Desk({ room = 'Library', warning = false, onCommit = () => {} }) {
    const [editing, setEditing] = useState(false);
    const [note, setNote] = useState('');
    const [warned, setWarned] = useState(false);
    return (
      <Room value={room}>
        <Sheet visible={warning && !warned} title="Still there?" onClose={() => setWarned(true)} />
        <ActionMenu actions={[{ label: 'Edit', onPress: () => setEditing(true) }]} />
        <Sheet visible={editing} title="Note" onClose={() => setEditing(false)}>
          <RoomName />
          <Profiler id="field" onRender={onCommit}>
            <TextField label="Text" value={note} onChangeText={(text) => setNote(text.slice(0, 5))} />
          </Profiler>
        </Sheet>
      </Room>
    );
  }

  async function edit(props = {}) {
    const rendered = await renderScreen(<Desk {...props} />);
    await rendered.user.press(screen.getByRole('button', { name: 'More actions' }));
    await rendered.user.press(screen.getByRole('menuitem', { name: 'Edit' }));
    return rendered;
  }

  afterEach(() => jest.restoreAllMocks());

  test('a menu gives way to a sheet, a warning covers that, and Back closes one at a time', async () => {
    const listeners = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    const pressBack = () => act(() => void [...listeners].reverse().some((listener) => listener()));
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    const { rerender } = await edit();
    expect([headings(), screen.queryByRole('button', { name: 'More actions' })]).toEqual([['Note'], null]);
    fireEvent.changeText(screen.getByLabelText('Text'), 'Keys');

    dismiss.mockClear();
    rerender(<Desk room="Gym" warning />);
    expect([headings(), screen.UNSAFE_queryAllByType(Modal)]).toEqual([['Still there?'], []]);
    expect(dismiss).toHaveBeenCalledTimes(1);

    pressBack();
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Keys');
    expect(screen.getByText('Gym')).toBeVisible();
    pressBack();
    expect(headings()).toEqual([]);
    expect(screen.getByRole('button', { name: 'More actions' })).toBeVisible();
  });

  test.each([true, false])(
    "a screen reader returns to the menu's button if that is still there: %s",
    async (isConnected) => {
      const focus = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent');
      const press = (role, name) =>
        fireEvent.press(screen.getAllByRole(role, { name }).at(-1), { currentTarget: { name, isConnected } });
      await renderScreen(<Desk />);
      press('button', 'More actions');
      press('menuitem', 'Edit');
      focus.mockClear();
      press('button', 'Close');
      expect([headings(), focus.mock.calls.map(([{ name }]) => name)]).toEqual([
        [],
        isConnected ? ['More actions'] : [],
      ]);
    },
  );

  test('a field never goes back to its old text, and ends with what its owner holds', async () => {
    const shown = [];
    const onCommit = jest.fn();
    await edit({ onCommit });
    const field = screen.getByLabelText('Text');
    onCommit.mockImplementation(() => shown.push(field.props.value));
    fireEvent.changeText(field, 'Projector');
    expect([...new Set(shown)]).toEqual(['Projector', 'Proje']);
  });

  test("a sheet's error goes to the boundary of whatever opened it", async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    function Broken() {
      throw new Error('Broken');
    }
    await renderScreen(
      <ErrorBoundary>
        <Sheet title="Note" onClose={jest.fn()}>
          <Broken />
        </Sheet>
      </ErrorBoundary>,
    );
    expect(screen.getByTestId('error-state')).toBeVisible();
  });
});
