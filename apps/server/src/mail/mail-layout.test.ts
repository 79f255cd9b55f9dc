import { expect, it } from 'vitest';

import { composeMail } from './mail-layout';

const mail = composeMail('staff@semt.test', {
  locale: 'en',
  subject: 'Subject',
  heading: 'Heading',
  paragraphs: ['Paragraph'],
  details: [{ label: 'Note', value: '<b>Tea & simit</b>' }],
  button: { label: 'Open', url: 'https://semt.test/panel' },
  footer: 'Footer',
});

it('escapes values in the HTML', () => {
  expect(mail.html).toContain('&lt;b&gt;Tea &amp; simit&lt;/b&gt;');
});

it('keeps values unchanged in the plain text', () => {
  expect(mail.text).toBe(
    'Heading\n\nParagraph\n\nNote: <b>Tea & simit</b>\n\nOpen:\nhttps://semt.test/panel\n\nFooter',
  );
});
