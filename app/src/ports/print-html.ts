/**
 * Prints a complete HTML document, whose images must have absolute or data URLs.
 * The web opens the print dialog; a phone opens the share sheet with a PDF.
 */
export type PrintHtml = (html: string) => Promise<void>;
