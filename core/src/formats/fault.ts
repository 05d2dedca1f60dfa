// Why a file cannot be read. The app translates the code; the message serves logs and the command line.

const MESSAGES = {
  empty: 'The file is empty.',
  tooLarge: 'The file is larger than {{limit}} MB.',
  notGpx: 'The file is not GPX.',
  otherFormat: 'The file is {{kind}}, not GPX.',
  notUtf8: 'The file’s text encoding cannot be read. Save it as UTF-8.',
  cutShort: 'The file ends too early. It may have been cut off while being sent.',
  brokenXml: 'The file is damaged after point {{point}}: its XML tags do not match.',
  badPosition: 'Point {{point}} has no valid position: "{{value}}".',
  badTime: 'Point {{point}} has a time that cannot be read: "{{value}}".',
  tooManyPoints: 'A track has more than {{limit}} points.',
  tooManyItems: 'The file has more than {{limit}} tracks and waypoints.',
  nothingInside: 'The file has no tracks, routes or waypoints.',
  archiveTooLarge: 'The archive would be larger than {{limit}} GB.',
  notArchive: 'The file is not an archive exported from this app.',
  archiveDamaged: 'The archive is damaged: {{entry}} is missing or cannot be read.',
};
export type FileFaultCode = keyof typeof MESSAGES;

export class FileFault extends Error {
  readonly code: FileFaultCode;
  readonly details: Record<string, string | number>;

  constructor(code: FileFaultCode, details: Record<string, string | number> = {}) {
    super(MESSAGES[code].replace(/{{(\w+)}}/g, (_, key: string) => String(details[key])));
    this.code = code;
    this.details = details;
  }
}
