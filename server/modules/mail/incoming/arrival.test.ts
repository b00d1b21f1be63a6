import { describe, expect, test } from 'vitest';
import { bounceOf, DESK, filePart, htmlPart, multipart, rawMail, textPart } from '../../../testing/mails';
import { readArrival } from './arrival';
import { parseMail } from './parse';

const TOKEN = `sd${'0a'.repeat(16)}`;
const GROUP = 'it@demo.example';
const read = async (...mail) => readRaw(rawMail(...mail));
const readRaw = async (raw) => readArrival(await parseMail([raw]), { address: DESK, group: GROUP });

const GMAIL = `<div dir="ltr">It works now.<div><br></div><div>Thanks</div></div><br>
<div class="gmail_quote"><div dir="ltr" class="gmail_attr">On Mon, Jan 11, 2027 at 7:41\u202fAM IT Help &lt;<a href="mailto:${DESK}">${DESK}</a>&gt; wrote:<br></div>
<blockquote class="gmail_quote"><h1>Taylor replied</h1><p>Try the other cable.</p><p>${TOKEN}</p></blockquote></div>`;

const outlook = (from, words = '<div>It works now.</div><div><br></div><div>Thanks</div>') =>
  `<html><head><style>p { margin: 0 }</style></head><body>${words}<div id="appendonsend"></div><hr>
<div id="divRplyFwdMsg"><font><b>From:</b> ${from}<br><b>Sent:</b> Monday, January 11, 2027 7:41 AM<br><b>To:</b> Marisol<br>
<b>Subject:</b> Projector</font><div>&nbsp;</div></div><div><img src="cid:old"><p>Try the other cable.</p><p>${TOKEN}</p></div></body></html>`;

const IPHONE = `<html><body dir="auto">It works now.<br><br><div dir="ltr">Thanks</div><div dir="ltr"><br>
<blockquote type="cite">On Jan 11, 2027, at 7:41 AM, IT Help &lt;${DESK}&gt; wrote:<br><br></blockquote></div>
<blockquote type="cite"><div dir="ltr">\ufeffTry the other cable.</div></blockquote></body></html>`;

describe('a reply is shown without its history', () => {
  test.each([
    ['Gmail', htmlPart(GMAIL)],
    ['Outlook', htmlPart(outlook(`IT Help &lt;${DESK}&gt;`))],
    ['Outlook, which gives only our name', htmlPart(outlook('IT Help'))],
    ['an iPhone', htmlPart(IPHONE)],
    [
      'a quote that is a whole page',
      htmlPart(
        `It works now.<br><br>Thanks<blockquote><html><head><title>Hi</title></head><body>${TOKEN}</body></html></blockquote>`,
      ),
    ],
    [
      'Gmail as text',
      `It works now.\n\nThanks\n\nOn Mon, Jan 11, 2027 at 7:41 AM IT Help <\n${DESK}> wrote:\n\n> Try it.\n>\n`,
    ],
    ['Spanish', `It works now.\n\nThanks\n\nEl lun, 11 ene 2027 a las 7:41, IT Help (<${DESK}>) escribió:\n> Try it.`],
    [
      'old Outlook',
      `It works now.\n\nThanks\n\n-----Original Message-----\nFrom: IT [mailto:${DESK}]\nSent: Monday\nTo: Marisol\n\nTry it.`,
    ],
    ['an answer below the quote', 'On Monday, IT Help wrote:\n> Try it.\n\nIt works now.\n\nThanks'],
  ])('%s', async (_client, content) => {
    expect((await read(content)).reply.body).toBe('It works now.\n\nThanks');
  });

  test.each([
    'The costs:\n--\nlamp 80\nSent from the office printer, page 2 is blank',
    'The screen says:\n> No signal',
    'At 7:41 it said:\n> No signal\nand went dark.',
    'I got this too:\n\nFrom: prize@lottery.example\nSent: Monday\nSubject: You won\n\nIs it real?',
    'On Monday, IT Help wrote:\n> Which room?\n204\n> Which cable?\nHDMI',
    'See below.\n\n---------- Forwarded message ---------\nFrom: Marisol <requester@demo.example>\nDate: Monday\nTo: Pat\n\nIt broke.',
  ])('and loses none of %j', async (text) => {
    expect((await read(text)).reply.body).toBe(text);
  });

  test('or its pictures, while a forward keeps all but the token', async () => {
    const html = htmlPart(
      outlook('IT Help', '<p class="MsoNormal">Look</p><p class="MsoNormal">here <img src="cid:new"></p>'),
    );
    const content = multipart(
      'related',
      html,
      filePart('old.png', 'image/png', 'a', 'old'),
      filePart('new.png', 'image/png', 'b', 'new'),
    );
    const { reply, tokens } = await read(content);
    expect([reply.body, reply.files.map(({ name }) => name), tokens]).toEqual(['Look\nhere', ['new.png'], [TOKEN]]);
    const forward = (await read(content, { Subject: 'FW: Projector' })).reply;
    expect(forward.body).toContain('Try the other cable.');
    expect(forward.body).not.toContain(TOKEN);
    expect(forward.files).toHaveLength(2);
  });
});

test('old encodings, headings, tables and embedded pictures are read', async () => {
  const quoted = { 'Content-Transfer-Encoding': 'quoted-printable' };
  const old = await read(textPart('=93Caf=E9=94 =96 5 =80=00', 'text/plain; charset=windows-1252', quoted), {
    Subject: '=?iso-8859-1?Q?Sal=F3n?= =?utf-8?B?8J+OpQ==?=',
  });
  expect([old.subject, old.whole.body]).toEqual(['Salón🎥', '“Café” – 5 €']);
  const html = `<h1>Room 4</h1><table><tr><td>Tag</td><td>1042</td></tr><tr><td>a &lt;b&gt;</td></tr></table>
    <script>alert(1)</script><a href="https://x.example/a">here</a><img src="data:image/png;base64,YWJj"><img src="https://x.example/spy">`;
  const { whole } = await read(htmlPart(html));
  expect(whole.body).toBe('Room 4\n\nTag 1042\na <b>\n\nhere (https://x.example/a)');
  expect(whole.files).toMatchObject([{ name: 'picture.png', size: 3 }]);
});

test.each([
  ['automatic', { 'Auto-Submitted': 'auto-replied' }],
  ['automatic', { 'Auto-Submitted': 'auto-generated', 'In-Reply-To': '<a@b>' }],
  ['automatic', { Subject: 'Automatic reply: Projector' }],
  ['automatic', { 'X-Autoreply': 'yes' }],
  ['automatic', { From: `IT <${DESK.toUpperCase()}>` }],
  ['automatic', { From: GROUP, 'X-Original-Sender': DESK }],
  ['automatic', { Subject: 'Out of office: Projector', 'In-Reply-To': '<a@b>' }],
  ['bulk', { Subject: 'Out of office: how do I turn it on?' }],
  ['bulk', { 'Auto-Submitted': 'auto-generated' }],
  ['bulk', { Precedence: 'list', 'List-ID': '<news.vendor.example>' }],
  ['forged', { 'Authentication-Results': 'mx.example; spf=pass;\r\n dmarc=fail (p=NONE) header.from=demo.example' }],
  ['forged', { 'Authentication-Results': 'spf=fail; dkim=none (not signed) header.d=none;dmarc=fail action=none' }],
  ['person', { 'Authentication-Results': 'dkim=none; dmarc=none action=none', 'X-Auto-Response-Suppress': 'DR, OOF' }],
  ['person', { 'Auto-Submitted': 'no', Subject: 'Out of office reply will not turn off' }],
  ['person', { Precedence: 'list', 'List-ID': '<it.demo.example>' }],
])('a mail is %s with %j', async (origin, headers) => {
  expect((await read('Hello', headers)).origin).toBe(origin);
});

test('only the named group can say who wrote a mail', async () => {
  const writer = { 'X-Original-Sender': 'Pat@demo.example', Precedence: 'list' };
  expect(await read('Hello', { ...writer, From: `"'Pat Lee' via IT" <${GROUP}>` })).toMatchObject({
    origin: 'person',
    sender: { address: 'pat@demo.example', name: 'Pat Lee' },
  });
  expect((await read('Hello', { ...writer, From: 'club@else.example' })).sender.address).toBe('club@else.example');
  expect((await read('Hello', { From: 'a@demo.example, b@demo.example' })).sender).toBeUndefined();
});

test('a bounce has a cause, and a delay has none', async () => {
  expect(await readRaw(bounceOf('<a@b>'))).toMatchObject({ origin: 'bounce', bounceCause: '552 Mailbox full' });
  expect(await readRaw(bounceOf('<a@b>', 'delayed'))).toMatchObject({ origin: 'bounce', bounceCause: undefined });
});

test('HTML that would stall the server gives way to its plain twin, or is held', async () => {
  for (const html of ['<div></x>'.repeat(40_000), '<blockquote>'.repeat(200) + 'x<br>'.repeat(50_000)]) {
    expect((await read(htmlPart(html))).flaw).toBe('too_long');
    expect((await read(multipart('alternative', textPart('Plain'), htmlPart(html)))).whole.body).toBe('Plain');
  }
});
