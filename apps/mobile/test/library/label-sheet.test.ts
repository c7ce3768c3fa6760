import { expect, it } from 'vitest';
import { labelSheet } from '../../src/features/library/admin/label-sheet';

it("keeps a machine's name as text", () => {
  const html = labelSheet([{ name: 'Press <b>& "row"', image: 'data:,' }], 'Scan');
  expect(html).toContain('<h1>Press &#60;b&#62;&#38; &#34;row&#34;</h1>');
});

it('puts six labels on a page, and leaves none out', () => {
  const labels = Array.from({ length: 13 }, (_, index) => ({ name: `M${index}`, image: 'data:,' }));
  const pages = labelSheet(labels, 'Scan').split('<section>').slice(1);
  expect(pages.map((page) => page.match(/<figure>/g).length)).toEqual([6, 6, 1]);
});
