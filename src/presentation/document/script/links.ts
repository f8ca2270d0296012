import type { DocumentLink } from '../../../core/document/documentLink';
import { sendMessage } from './bridge';

/** The element gets no `href`, so the document has nothing to navigate to; the app opens the link. */
export function attachLink(element: HTMLElement, link: DocumentLink): HTMLElement {
  element.dataset.link = JSON.stringify(link);
  element.setAttribute('role', link.kind === 'footnote' ? 'button' : 'link');
  element.tabIndex = 0;
  return element;
}

export function findEventLink({ target }: Event): DocumentLink | null {
  const linkJson = target instanceof Element && target.closest<HTMLElement>('[data-link]')?.dataset.link;
  return linkJson ? (JSON.parse(linkJson) as DocumentLink) : null;
}

function reportLink(event: Event): void {
  const link = findEventLink(event);
  if (link) sendMessage({ type: 'link', link });
}

export function reportLinkPresses(): void {
  document.addEventListener('click', reportLink);
  document.addEventListener('keydown', (event) => {
    if (event.key === 'Enter') reportLink(event);
  });
}
