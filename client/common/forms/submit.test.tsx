import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';
import { ApiError, OfflineError } from '@/common/api/client';
import { Button } from '@/common/components';
import { renderScreen } from '@/testing';
import { FormError, NumberControl, submitWith, TextControl, useSchemaForm } from '.';

const schema = z.object({ item: z.string().min(1, 'Name the item.'), quantity: z.number('Enter a number.') });

function OrderForm({ save }) {
  const form = useSchemaForm(schema, { item: 'Lamp', quantity: 1 });
  return (
    <>
      <FormError control={form.control} />
      <TextControl control={form.control} name="item" label="Item" />
      <NumberControl control={form.control} name="quantity" label="Quantity" />
      <Button label="Save" onPress={submitWith(form, save)} />
    </>
  );
}

const saveButton = () => screen.getByRole('button', { name: 'Save' });

test.each(['two', '1,5'])('the quantity "%s" is refused at its field and stays as typed', async (text) => {
  const save = jest.fn();
  const { user } = await renderScreen(<OrderForm save={save} />);
  await user.clear(screen.getByLabelText('Quantity'));
  await user.type(screen.getByLabelText('Quantity'), text);
  await user.press(saveButton());
  expect(await screen.findByHintText('Enter a number.')).toHaveDisplayValue(text);
  expect(save).not.toHaveBeenCalled();
});

test("the server's complaints go to their fields, and the rest to the form's line", async () => {
  const errors = { item: 'Not stocked.', queueId: 'That queue is gone.' };
  const refusal = new ApiError({ status: 400, code: 'invalid', detail: 'Check the form.', errors });
  const { user } = await renderScreen(<OrderForm save={() => Promise.reject(refusal)} />);
  await user.press(saveButton());
  expect(await screen.findByHintText('Not stocked.')).toHaveDisplayValue('Lamp');
  expect(within(screen.getByTestId('form-error')).getByText('That queue is gone.')).toBeOnTheScreen();
});

test("a screen reader is told of a field's error and of the form's", async () => {
  const spoken = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  const { user } = await renderScreen(<OrderForm save={() => Promise.reject(new OfflineError())} />);
  await user.clear(screen.getByLabelText('Item'));
  await user.press(saveButton());
  await user.type(screen.getByLabelText('Item'), 'Lamp');
  await user.press(saveButton());
  await screen.findByTestId('form-error');
  expect(spoken.mock.calls.map(([message]) => message)).toEqual([
    'Name the item.',
    expect.stringContaining('cannot be reached'),
  ]);
});

test('a save that fails offline says so, and can be tried again', async () => {
  const save = jest.fn().mockRejectedValueOnce(new OfflineError());
  const { user } = await renderScreen(<OrderForm save={save} />);
  await user.press(saveButton());
  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
  await user.press(saveButton());
  expect(save).toHaveBeenLastCalledWith({ item: 'Lamp', quantity: 1 });
  expect(screen.queryByTestId('form-error')).toBeNull();
});

test('a second press during a save sends nothing', async () => {
  const save = jest.fn(() => new Promise(() => undefined));
  const { user } = await renderScreen(<OrderForm save={save} />);
  await user.press(saveButton());
  await user.press(saveButton());
  expect(save).toHaveBeenCalledTimes(1);
});
