import { screen } from '@testing-library/react-native';
import { z } from 'zod';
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
