import { screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing';
import { Picker } from './Picker';

const names = [
  'Rosa Ames',
  'Sam Lee',
  'Tom Kim',
  'José Núñez',
  'Søren Berg',
  'Mia Ortiz',
  'Jo Wu',
  'Pat Doe',
  'Zed Ray',
];
const options = names.map((name) => ({ value: name, label: name }));
const shown = () =>
  screen.queryAllByRole('option').map((option) => option.props['aria-label'] ?? option.props.accessibilityLabel);

async function open(props = {}) {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  return {
    ...handlers,
    ...(await renderScreen(<Picker title="Assignee" options={options} {...handlers} {...props} />)),
  };
}

test('eight options need no search field', async () => {
  await open({ options: options.slice(0, 8) });
  expect(screen.queryByLabelText('Search')).toBeNull();
  expect(shown()).toHaveLength(8);
});

test('the search ignores case and accents', async () => {
  const { user } = await open();
  await user.type(screen.getByLabelText('Search'), 'NUNEZ');
  expect(shown()).toEqual(['José Núñez']);
});

test('Enter picks the match at the start of a word, and closes', async () => {
  const { user, onChange, onClose } = await open();
  await user.type(screen.getByLabelText('Search'), 'sa', { submitEditing: true });
  expect(onChange.mock.calls).toEqual([['Sam Lee']]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Enter picks nothing while a remote search is still answering', async () => {
  const onSearch = jest.fn();
  const { user, onChange } = await open({ onSearch, loading: true });
  await user.type(screen.getByLabelText('Search'), 'kim', { submitEditing: true });
  expect(onSearch).toHaveBeenLastCalledWith('kim');
  expect(onChange).not.toHaveBeenCalled();
});

test('choosing several adds and removes, and stays open', async () => {
  const { user, onChange, onClose } = await open({ multiple: true, value: ['Jo Wu'] });
  await user.press(screen.getByRole('option', { name: 'Tom Kim' }));
  await user.press(screen.getByRole('option', { name: 'Jo Wu' }));
  expect(onChange.mock.calls).toEqual([[['Jo Wu', 'Tom Kim']], [[]]]);
  expect(onClose).not.toHaveBeenCalled();
});
