import { convertSectionHtml } from './parserFixtures';

describe('output markup', () => {
  it.each([
    ['strong and em', '<p><strong>Раз <em>два</em></strong> три</p>', '<p><b>Раз <i>два</i></b> три</p>'],
    ['attributes and spans', '<p style="color:red"><span class="x">Раз</span></p>', '<p>Раз</p>'],
    ['a stress accent entity', '<p>Ико&#769;с</p>', '<p>Ико\u0301с</p>'],
    ['literal angle brackets', '<p>Раз &lt;…&gt; &amp; два</p>', '<p>Раз &lt;…&gt; &amp; два</p>'],
    ['an edition mark', '<p>М., 1901<sup>2</sup>.</p>', '<p>М., 1901<sup>2</sup>.</p>'],
    ['a line break', '<p>Раз<br>два</p>', '<p>Раз<br>два</p>'],
    ['two line breaks', 'Раз<br><br>Два', '<p>Раз</p><p>Два</p>'],
    ['empty paragraphs', '<p>&nbsp;</p><br><p> Раз\n два </p>', '<p>Раз два</p>'],
    ['unclosed paragraphs', '<p>Раз<p>Два', '<p>Раз</p><p>Два</p>'],
    ['a heading', '<h3>Раз</h3>', '<p><b>Раз</b></p>'],
    ['a blockquote', '<blockquote>Раз</blockquote>Два', '<p>Раз</p><p>Два</p>'],
    ['a bulleted list', '<ul><li>Раз</li><li>Два</li></ul>', '<p>• Раз</p><p>• Два</p>'],
    ['a numbered list', '<ol start="3"><li>Раз<li>Два</ol>', '<p>3. Раз</p><p>4. Два</p>'],
    [
      'a table',
      '<table><tr><td>Раз</td><td>два</td></tr><tr><td>Три</td></tr></table>',
      '<p>Раз | два</p><p>Три</p>',
    ],
    ['a script and an image', '<p onclick="run()">Раз<script>run()</script><img src="x"></p>', '<p>Раз</p>'],
    ['a javascript link', '<p><a href="javascript:run()">Раз</a></p>', '<p>Раз</p>'],
  ])('converts %s', (_, html, expectedHtml) => {
    expect(convertSectionHtml(html)).toBe(expectedHtml);
  });
});

describe('inline notes', () => {
  it('groups the paragraphs of one note element', () => {
    expect(convertSectionHtml('<div class="ln-emb-note"><p>Раз</p><p>Два</p></div><p>Три</p>')).toBe(
      '<aside><p>Раз</p><p>Два</p></aside><p>Три</p>',
    );
  });

  it('recognises each note by its wording', () => {
    expect(convertSectionHtml('<p>Примечание 1. Раз</p><p>Примечание. Два</p><p>Три</p>')).toBe(
      '<aside><p>Примечание 1. Раз</p></aside><aside><p>Примечание. Два</p></aside><p>Три</p>',
    );
  });
});
