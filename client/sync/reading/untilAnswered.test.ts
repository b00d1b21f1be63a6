import { expect, test, vi } from 'vitest';
import { ApiError, OfflineError, UnconfirmedError } from '@/common/api/errors';
import { untilAnswered } from './untilAnswered';

test('a write whose answer was lost gets the answer of its repeat', async () => {
  const send = vi.fn().mockRejectedValueOnce(new OfflineError()).mockResolvedValue('approved');
  expect(await untilAnswered(send, [0])).toBe('approved');
});

test('a write that is never answered is in doubt, and a refused one is not repeated', async () => {
  const lost = vi.fn().mockRejectedValue(new OfflineError());
  await expect(untilAnswered(lost, [0, 0])).rejects.toBeInstanceOf(UnconfirmedError);
  const refused = vi.fn().mockRejectedValue(new ApiError({ status: 409, code: 'decided', detail: 'No.' }));
  await expect(untilAnswered(refused, [0, 0])).rejects.toBeInstanceOf(ApiError);
  expect([lost, refused].map(({ mock }) => mock.calls.length)).toEqual([3, 1]);
});
