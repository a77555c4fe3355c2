/** A phone opens its share sheet, and the web copies `url`. Resolves to the one it used. */
export type ShareLink = (url: string) => Promise<'share-sheet' | 'clipboard'>;
