import sharp from 'sharp';
import { demoPassword, expect, test as base, viewports } from '../support/index.ts';
import type { Launch } from './engine.ts';
import { launchFirefox } from './firefox.ts';
import { visitorIn } from './visitor.ts';
import { launchWebKit } from './webkit.ts';

const SUBJECT = 'Projector dead';
const LONG_REPLY = 'It flickered, went dark and now blinks red twice, then amber.';
const ABOVE_KEYBOARD = 480;

/** Runs in the page. Safari's keyboard shortens the visual viewport and leaves the window as it is. */
function coverWithKeyboard(height: number) {
  Object.defineProperty(visualViewport, 'height', { value: height });
  visualViewport!.dispatchEvent(new Event('resize'));
}

type Visitor = Awaited<ReturnType<typeof visitorIn>>;

const test = base.extend<{ visit: (launch: Launch) => Promise<Visitor> }>({
  async visit({ server }, use, testInfo) {
    let visitor: Visitor | undefined;
    await use(async (launch) => {
      visitor = await visitorIn(launch);
      await visitor.engine.resize(viewports.phone);
      await visitor.engine.goto(server.url);
      return visitor;
    });
    try {
      if (visitor && testInfo.status !== 'passed')
        await sharp(await visitor.engine.screenshot()).toFile(testInfo.outputPath('failed.png'));
    } finally {
      await visitor?.engine.close();
    }
  },
});

for (const [name, launch] of Object.entries({ WebKit: launchWebKit, Firefox: launchFirefox })) {
  test(`in ${name}, a teacher reports with a photo, replies, and loses nothing to a reload @engines`, async ({
    visit,
    server,
    apiAs,
  }, testInfo) => {
    const photo = testInfo.outputPath('lamp.jpg');
    await sharp({ create: { width: 2400, height: 300, channels: 3, background: 'blue' } })
      .withMetadata({ orientation: 6 })
      .toFile(photo);
    const technician = await apiAs('technician');
    const teacher = await visit(launch);

    await teacher.type('Workspace address', 'demo.example');
    await teacher.press('Continue');
    await teacher.type('Email', 'requester@demo.example');
    await teacher.type('Password', demoPassword);
    await teacher.press('Sign in');

    await teacher.press('Report a problem');
    await teacher.type('What is wrong?', SUBJECT);
    await teacher.choose('Choose photos', photo);
    await teacher.find('Remove lamp.jpg');
    await teacher.press('Send report');
    await teacher.find('composer');
    const path = await teacher.run(() => location.pathname);
    const ticket = teacher.soon(() => technician.get(path).catch(() => 'not there yet'));
    await ticket.toMatchObject({ subject: SUBJECT, attachments: [{ width: 256, height: 2048 }] });

    const empty = await teacher.read('composer', 'offsetHeight');
    await teacher.type('composer', LONG_REPLY);
    expect(await teacher.read('composer', 'offsetHeight'), 'The box grows with wrapped text').toBeGreaterThan(empty);
    await teacher.run(coverWithKeyboard, ABOVE_KEYBOARD);
    expect(await teacher.read('send', 'getBoundingClientRect().bottom')).toBeLessThanOrEqual(ABOVE_KEYBOARD);
    await teacher.press('send');
    await ticket.toMatchObject({ messages: [{ body: LONG_REPLY }] });

    await teacher.soon(() => teacher.run(() => navigator.serviceWorker.controller !== null)).toBe(true);
    await server.stop();
    await teacher.type('composer', 'Still dark');
    await teacher.choose('Choose photos', photo);
    await teacher.find('Remove lamp.jpg');
    await teacher.press('send');
    await teacher.soon(() => teacher.read('composer', 'value')).toBe('');
    await teacher.engine.reload();
    await teacher.sees('Still dark');
    await server.start();
    await teacher.engine.reload();
    await ticket.toMatchObject({
      messages: [{ body: LONG_REPLY }, { body: 'Still dark' }],
      attachments: [{ height: 2048 }, { height: 2048 }],
    });

    expect(teacher.refused, 'Requests beyond this machine').toEqual([]);
  });
}
