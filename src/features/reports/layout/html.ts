import { fromByteArray } from 'base64-js';
import escapeHtml from 'escape-html';

/** HTML that is safe to insert as it is. */
export interface Markup {
  source: string;
}

type Content = Markup | string | number | null | Content[];

function serializeContent(content: Content): string {
  if (content === null) return '';
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return typeof content === 'object' ? content.source : escapeHtml(String(content));
}

/** A template tag that escapes every value except `Markup`, so that users' text stays text. */
export function markup(strings: TemplateStringsArray, ...values: Content[]): Markup {
  return { source: String.raw({ raw: strings }, ...values.map(serializeContent)) };
}

export function createDataUrl(mimeType: string, bytes: Uint8Array): string {
  return `data:${mimeType};base64,${fromByteArray(bytes)}`;
}
