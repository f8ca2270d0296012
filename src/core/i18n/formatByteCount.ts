import type { Language } from '../settings/settings';
import { downloadsMessages } from './messages/downloadsMessages';

/** `48 КБ` or `1,2 МБ`. Both languages use a decimal comma. */
export function formatByteCount(byteCount: number, language: Language): string {
  const { kilobytes, megabytes } = downloadsMessages[language].units;
  const kilobyteCount = Math.ceil(byteCount / 1000);
  if (kilobyteCount < 1000) return `${kilobyteCount} ${kilobytes}`;
  return `${(kilobyteCount / 1000).toFixed(1).replace('.', ',')} ${megabytes}`;
}
