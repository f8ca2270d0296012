import { Linking } from 'react-native';

import type { IsoDate } from '../../core/date/isoDate';
import type { DocumentLink } from '../../core/document/documentLink';

export interface LinkHandlers {
  onFootnotePress: (footnoteId: string) => void;
  onDayLinkPress: (date: IsoDate) => void;
}

export function openLink(link: DocumentLink, { onFootnotePress, onDayLinkPress }: LinkHandlers): void {
  if (link.kind === 'footnote') onFootnotePress(link.footnoteId);
  else if (link.kind === 'day') onDayLinkPress(link.date);
  else void Linking.openURL(link.url);
}
