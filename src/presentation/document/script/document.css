/*
 * The custom properties come from appearance.ts. measureLayout.ts relies on all lines of a paragraph
 * having the same height, so every inline element has `line-height: 0`.
 */

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  height: 100%;
  overflow: hidden;
  background: var(--pageBackground);
  color: var(--primaryText);
  font-family: 'Noto Serif', serif;
  font-size: var(--fontSize);
  line-height: var(--lineHeight);
  overflow-wrap: break-word;
  text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

body {
  position: relative;
  height: 100%;
  max-width: var(--maxColumnWidth);
  margin: 0 auto;
  overflow: clip;
}

article {
  padding: 0 var(--gutter);
}

.text {
  padding-top: 0.4rem;
  padding-bottom: 0.4rem;
}

/* Text */

p,
aside {
  margin-bottom: 0.65rem;
}

p *,
h2 .title {
  line-height: 0;
}

sup {
  font-size: 0.7em;
}

aside {
  padding-left: 12px;
  border-left: 3px solid var(--border);
  color: var(--secondaryText);
}

aside,
.preamble {
  font-size: 0.89rem;
  line-height: var(--noteLineHeight);
}

/* The official header is bold throughout, and would outweigh the services beneath it. */
.preamble b {
  font-weight: normal;
}

.soft-hyphen::after {
  content: '\ad';
}

.unbreakable {
  white-space: nowrap;
}

h2,
.marker,
.verse-number,
.margin-note b {
  font-family: Inter, sans-serif;
  font-style: normal;
  font-weight: 600;
}

h2 {
  display: flex;
  align-items: center;
  margin: 1.2rem 0 0.45rem;
  color: var(--rubricText);
  font-size: min(0.75rem, 27px);
  line-height: var(--headingLineHeight);
}

h2::after {
  content: '';
  flex: 1;
  margin-left: 12px;
  border-top: 1px solid var(--border);
}

h2 > span {
  min-width: 0;
}

h2 .title {
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

section:first-child > h2 {
  margin-top: 0;
}

/* Dedication branches. The highlight is out of the flow, so that it moves no text. */

[data-emphasis='emphasised'] {
  position: relative;
  isolation: isolate;
  color: var(--primaryText);
}

[data-emphasis='emphasised']::before {
  content: '';
  position: absolute;
  inset: -0.2rem -8px -0.2rem -12px;
  z-index: -1;
  border-left: 3px solid var(--accent);
  border-radius: 0 10px 10px 0;
  background: var(--accentTint);
}

aside [data-emphasis='emphasised']::before {
  left: -15px;
}

[data-emphasis='emphasised'] .marker > span {
  background: var(--pageBackground);
}

[data-emphasis='muted'] {
  color: var(--secondaryText);
}

/* Links. Padding enlarges each touch target to 44 dp, and equal negative margins cancel it in the line. */

[data-link] {
  cursor: pointer;
}

.link {
  position: relative;
  padding: 12px 0;
  color: var(--accent);
  text-decoration: underline;
  text-decoration-thickness: 1px;
  text-underline-offset: 0.18em;
}

.marker {
  position: relative;
  top: -0.3rem;
  margin: 0 -11px 0 -10px;
  padding: 15px 12px;
  color: var(--accent);
  font-size: 0.67rem;
  white-space: nowrap;
}

/* The pill lies above the padding of a neighbouring marker. */
.marker > span {
  position: relative;
  z-index: 1;
  padding: 0.2em 0.56em;
  border-radius: 1em;
  background: var(--accentTint);
  font-variant-numeric: tabular-nums;
}

/* Margin footnotes */

.has-margin {
  max-width: calc(var(--maxColumnWidth) + var(--marginColumnWidth));
  padding-right: var(--marginColumnWidth);
}

.margin-note {
  position: absolute;
  right: 12px;
  display: -webkit-box;
  width: calc(var(--marginColumnWidth) - 12px);
  min-height: 44px;
  padding-left: 10px;
  overflow: hidden;
  border-left: 2px solid var(--accent);
  color: var(--secondaryText);
  font-size: min(0.78rem, 20px);
  line-height: 1.57;
  -webkit-box-orient: vertical;
}

.margin-note b {
  color: var(--accent);
  line-height: 0;
}

/* Scripture */

.rubric,
.announcement,
.verse-number {
  color: var(--rubricText);
}

.rubric {
  font-size: min(0.52rem, 20px);
  font-style: italic;
  line-height: min(var(--rubricLineHeight), 30px);
}

.church-script {
  font-family: Ponomar, 'Noto Serif', serif;
  line-height: var(--slavonicLineHeight);
}

.verse-number {
  font-size: 0.55rem;
  vertical-align: 0.45em;
}

/* Paged mode */

[data-mode='paged'] {
  touch-action: none;
  user-select: none;
}

[data-mode='paged'] .text {
  visibility: hidden;
}

/* The insets leave space for marks that rise above the first line or hang below the last. */
.page {
  position: absolute;
  inset: 0.3rem 0;
}
