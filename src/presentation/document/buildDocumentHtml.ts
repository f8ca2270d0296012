import type { DocumentMode } from '../../core/document/protocol';
import { DOCUMENT_SCRIPT, DOCUMENT_SCRIPT_SHA256, DOCUMENT_STYLES } from './generated/documentBundle';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src 'sha256-${DOCUMENT_SCRIPT_SHA256}'`,
  "style-src 'unsafe-inline'",
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/** An empty document that has `backgroundColor` from its first frame. Everything else arrives as messages. */
export function buildDocumentHtml(mode: DocumentMode, backgroundColor: string): string {
  return `<!doctype html>
<html data-mode="${mode}" style="--pageBackground: ${backgroundColor}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1">
<meta name="format-detection" content="telephone=no">
<style>${DOCUMENT_STYLES}</style>
</head>
<body><script>${DOCUMENT_SCRIPT}</script></body>
</html>`;
}
