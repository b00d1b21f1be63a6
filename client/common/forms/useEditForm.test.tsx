import { act, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { ApiError, OfflineError } from '@/common/api/client';
import { Button } from '@/common/components';
import { renderScreen } from '@/testing';
import { FormError, submitWith, TextControl, useEditForm } from '.';

const schema = z.object({ name: z.string(), room: z.string() });
const stored = { name: 'Cart', room: '12' };

function CartForm({ id, create, patch }) {
  const { form, save } = useEditForm(schema, stored);
  const writes = { id, create: { mutateAsync: create }, patch: { mutateAsync: patch } };
  return (
    <>
      <FormError control={form.control} />
      <TextControl control={form.control} name="name" label="Name" />
      <Button label="Save" onPress={submitWith(form, (body) => save(body, writes))} />
    </>
  );
}

async function typeAndSave(user, text) {
  await user.type(screen.getByLabelText('Name'), text);
  await user.press(screen.getByRole('button', { name: 'Save' }));
}
const bodiesOf = (write) => write.mock.calls.map(([{ body }]) => body);

test("an edit sends what was changed, and replaces a colleague's value only once it was shown", async () => {
  const problem = {
    status: 409,
    code: 'edit_conflict',
    detail: '',
    errors: { name: 'Now Van' },
    current: { name: 'Van' },
  };
  const patch = jest.fn().mockRejectedValueOnce(new ApiError(problem));
  const { user } = await renderScreen(<CartForm id="cart" patch={patch} />);
  await typeAndSave(user, 's');
  expect(await screen.findByHintText('Now Van')).toHaveDisplayValue('Carts');
  await typeAndSave(user, '!');
  await waitFor(() =>
    expect(bodiesOf(patch)).toEqual([
      { name: 'Carts', seen: { name: 'Cart' } },
      { name: 'Carts!', seen: { name: 'Van' } },
    ]),
  );
});

test('what is typed while a save is under way stays, and is saved next', async () => {
  let answer;
  const patch = jest.fn().mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const { user } = await renderScreen(<CartForm id="cart" patch={patch} />);
  await typeAndSave(user, 's');
  await user.type(screen.getByLabelText('Name'), '!');
  await act(async () => answer());
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(bodiesOf(patch)[1]).toEqual({ name: 'Carts!', seen: { name: 'Carts' } }));
});

test.each([
  ['arrived, the record takes the edit', () => Promise.resolve(), 1],
  [
    'never arrived, it is made under the same id',
    () => Promise.reject(new ApiError({ status: 404, code: 'not_found', detail: '' })),
    2,
  ],
])('if a create without an answer %s', async (_, answerPatch, creates) => {
  const create = jest.fn().mockRejectedValueOnce(new OfflineError());
  const patch = jest.fn(answerPatch);
  const { user } = await renderScreen(<CartForm create={create} patch={patch} />);
  await typeAndSave(user, 's');
  await screen.findByTestId('form-error');
  await typeAndSave(user, '!');
  await waitFor(() => expect(screen.queryByTestId('form-error')).toBeNull());

  const [{ id }] = bodiesOf(create);
  expect(patch.mock.calls).toEqual([[{ params: { id }, body: { name: 'Carts!', room: '12' } }]]);
  expect(bodiesOf(create).map((body) => body.id)).toEqual(Array(creates).fill(id));
});
