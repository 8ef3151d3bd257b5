import { BillingError } from '../services/billing';
import { DocumentReaderError } from '../services/documentReader';

/** A failure that the user can act on. `message` is for programmers, `userMessage` for the screen. */
export class ExpectedError<Reason extends string = string> extends Error {
  constructor(
    readonly reason: Reason,
    readonly userMessage: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

const DOCUMENT_READER_MESSAGES = {
  damaged: 'This file is damaged or incomplete, so it can’t be read.',
  locked: 'This PDF is locked with a password, so it can’t be read.',
};

export function getErrorMessage(error: unknown): string {
  if (error instanceof ExpectedError) {
    return error.userMessage;
  }
  if (error instanceof DocumentReaderError) {
    return DOCUMENT_READER_MESSAGES[error.reason];
  }
  if (error instanceof BillingError) {
    return 'The store can’t be reached. Check your connection and try again.';
  }
  return 'That didn’t work. Check that your phone has free storage and try again.';
}
