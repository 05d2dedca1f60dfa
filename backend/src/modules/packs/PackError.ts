// A fault in what a pack is built from. Its message is written for the editor who supplied it.
import { GuideError } from '../../errors';

export class PackError extends GuideError {
  constructor(message: string, cause?: unknown) {
    super(400, 'bad_pack', message);
    this.cause = cause;
  }
}
