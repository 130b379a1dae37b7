import { convertHtmlToText } from '../../src/utils/htmlText';

test.each([
  ['<b>Gate</b> <A HREF="https://example.com">12</A>', 'Gate 12'],
  ['A<br>B<br />C<br class="">D', 'A\nB\nC\nD'],
  ['A<div>B</div>C', 'A\nB\nC'],
  ['<div>A</div><div><br></div><div>B</div>', 'A\n\nB'],
  ['Bring:<ul>\n  <li>Pen</li>\n  <li>ID</li>\n</ul>', 'Bring:\nPen\nID'],
  ['<table><tr><td>Seat</td><td>4A</td></tr><tr><td>Gate</td></tr></table>', 'Seat 4A\nGate'],
  ['<p class=MsoNormal>Agenda<o:p></o:p></p>', 'Agenda'],
  ['<center>1<sup>st</sup></center>', '1st'],
  ['<p>Tom &amp; Jerry &lt;b&gt; &#54620;</p>', 'Tom & Jerry <b> 한'],
  ['<!DOCTYPE html><html><head><title>x</title></head><body>A</body></html>', 'A'],
  ['<style>p { margin: 0 }</style><!-- hidden --><p>A</p><script>run()', 'A'],
  ['<p>Ask <kim@example.com></p>', 'Ask <kim@example.com>'],
])('converts %j to %j', (html, expectedText) => {
  expect(convertHtmlToText(html)).toBe(expectedText);
});

test.each([
  'Kim <kim@example.com>',
  'Join <https://example.com/meeting> or <tel:5550100>',
  'a < b and c > d',
  'R&amp;D\n\n\n\nNotes ',
])('returns the plain text %j unchanged', (text) => {
  expect(convertHtmlToText(text)).toBe(text);
});

// A pattern that backtracks quadratically needs over 10^11 steps for each of these inputs.
test.each([
  ['', '<', true],
  ['', '<a ', true],
  ['<a', ' ', true],
  ['<br', ' ', true],
  ['<style', ' ', true],
  ['', ' ', true],
  ['', '<!--', false],
  ['', '<style>', false],
])('terminates on %j followed by a million of %j', (prefix, fragment, isVisible) => {
  const suffix = `${prefix}${fragment.repeat(1_000_000)}B`;

  expect(convertHtmlToText(`<b>A</b>${suffix}`).length).toBe(isVisible ? suffix.length + 1 : 1);
});
