export interface MailRow {
  label: string;
  value: string;
  bold?: boolean;
}

/** Every string is plain text: the layout escapes it. */
export type MailBlock =
  | { type: 'paragraph'; text: string }
  | { type: 'code'; code: string }
  | { type: 'table'; rows: MailRow[] }
  | { type: 'button'; label: string; url: string };

export interface MailContent {
  subject: string;
  heading: string;
  blocks: MailBlock[];
}

export interface MailBrand {
  name: string;
  primaryColor: string;
  /** An absolute URL. */
  logoUrl: string | null;
  contactPhone?: string;
  contactEmail?: string;
}

export function formatFooter({ name, contactPhone, contactEmail }: MailBrand): string {
  return [name, contactPhone, contactEmail].filter(Boolean).join(' · ');
}
