import { DEFAULT_COLOR } from '@grocer/core/stores/layout';
import type { StoreRow } from '../db/tables/stores';
import type { Settings } from '../settings';
import { formatFooter, type MailBlock, type MailBrand, type MailContent } from './mail-content';
import type { Mail } from '../ports';
import { renderHtml } from './render-html';

const DEFAULT_BRAND: MailBrand = { name: 'Grocer', primaryColor: DEFAULT_COLOR, logoUrl: null };

export function getMailBrand(store: StoreRow, { publicUrl }: Settings): MailBrand {
  return { ...store, logoUrl: store.logoUrl && new URL(`${store.logoUrl}?size=small`, publicUrl).href };
}

/** Renders `content` as text and as HTML. Leave out `brand` for mail that belongs to no store. */
export function composeMail(to: string, content: MailContent, brand?: MailBrand): Mail {
  return {
    to,
    senderName: brand?.name,
    replyTo: brand?.contactEmail || undefined,
    subject: content.subject,
    text: renderText(content, brand ?? DEFAULT_BRAND),
    html: renderHtml(content, brand ?? DEFAULT_BRAND),
  };
}

function renderText({ heading, blocks }: MailContent, brand: MailBrand): string {
  return [heading, ...blocks.map(renderTextBlock), formatFooter(brand)].join('\n\n');
}

function renderTextBlock(block: MailBlock): string {
  switch (block.type) {
    case 'paragraph':
      return block.text;
    case 'code':
      return block.code;
    case 'table':
      return block.rows.map(({ label, value }) => `${label}: ${value}`).join('\n');
    case 'button':
      return `${block.label}: ${block.url}`;
  }
}
