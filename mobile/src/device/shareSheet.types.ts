// The system's share sheet.

export interface SharedFile {
  /** One of the app's files. It may be removed once `open` has resolved. */
  path: string;
  mimeType: string;
  /** The name that the receiver sees, with its extension. By default, the file's own. */
  name?: string;
}

export interface ShareContent {
  /** The subject, if the visitor picks email. */
  title?: string;
  text?: string;
  files?: SharedFile[];
}

/** `saved` is a browser with no share sheet: the files were downloaded and the text was copied. */
export type ShareOutcome = 'shared' | 'cancelled' | 'saved';

export interface ShareSheet {
  open(content: ShareContent): Promise<ShareOutcome>;
}
