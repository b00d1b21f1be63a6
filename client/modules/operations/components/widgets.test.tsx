import { screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing';
import { ServiceHealthWidget } from './widgets';

test('the dashboard does not call all well while a problem is on the board', async () => {
  const now = new Date().toISOString();
  const services = [{ id: 'wifi', service: 'Wi-Fi', state: 'operational', checkedAt: now }];
  const answers = {
    'GET /widgets/:key': { key: 'service-health', value: 0, services, generatedAt: now },
    'GET /services': { items: services, nextCursor: null },
    'GET /outages': { items: [{ id: 'east', title: 'No Wi-Fi in the east wing', since: now }], nextCursor: null },
  };
  await renderScreen(<ServiceHealthWidget />, { answers });

  expect(await screen.findByText('No Wi-Fi in the east wing')).toBeOnTheScreen();
  expect(screen.queryByText('All services are operational')).toBeNull();
});
