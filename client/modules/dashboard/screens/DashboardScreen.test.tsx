import { screen, within } from '@testing-library/react-native';
import { Text } from '@/common/components';
import { buildRegistry, RegistryContext } from '@/common/navigation/registry';
import { renderScreen } from '@/testing';
import { WidgetCard, WidgetTile } from '..';
import { DashboardScreen } from './DashboardScreen';

test('a widget that throws while drawing fails alone, and Try again draws it from fresh data', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Tile = () => (
    <WidgetTile widgetKey="overdue" title="Overdue" icon="alarm-outline" tone="red" onPress={jest.fn()} />
  );
  const Health = () => (
    <WidgetCard widgetKey="service-health" title="Service health" onPress={jest.fn()}>
      {({ value }) => <Text>{JSON.parse(value)}</Text>}
    </WidgetCard>
  );
  const widgets = [
    { key: 'overdue', size: 'tile', component: Tile },
    { key: 'service-health', size: 'card', component: Health },
  ];
  const values = { overdue: 7, 'service-health': 'not what the widget expects' };
  const answer = ({ params }) => ({
    key: params.key,
    value: values[params.key],
    generatedAt: new Date().toISOString(),
  });
  const { user } = await renderScreen(
    <RegistryContext value={buildRegistry([{ widgets }], null)}>
      <DashboardScreen />
    </RegistryContext>,
    { answers: { 'GET /widgets/:key': answer } },
  );

  await screen.findByText('This could not be loaded.');
  expect(within(screen.getByTestId('widget-service-health')).getByText('Service health')).toBeOnTheScreen();
  expect(await screen.findByTestId('widget-value')).toHaveTextContent('7');

  values['service-health'] = '"All is well"';
  await user.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('All is well')).toBeOnTheScreen();
});
