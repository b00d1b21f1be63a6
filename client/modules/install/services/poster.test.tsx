import { isOnlyThisDevice, paperOf, posterOf } from './poster';

test("a workspace's name stays text on paper", () => {
  const paper = paperOf(posterOf('https://desk.example', { displayName: '<img src=x> & Co', address: 'desk.example' }));
  expect(paper).toContain('&lt;img src=x&gt; &amp; Co');
  expect(paper).not.toContain('<img');
});

test('only an address that no phone can reach is warned of', () => {
  const local = ['http://localhost:8080', 'http://desk.localhost', 'http://127.0.0.1:80', 'http://[::1]:8080'];
  const reachable = ['https://desk.example', 'http://10.0.0.5:8080', 'https://localhost.example'];
  expect([...local, ...reachable].filter(isOnlyThisDevice)).toEqual(local);
});
