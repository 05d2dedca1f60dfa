// A file's fault in the visitor's language.
import { FileFault } from '@guide/core/formats';
import { t } from '../../i18n';
import { VisitorError } from '../prompts';

export const inVisitorsWords = (error: unknown): unknown =>
  error instanceof FileFault ? new VisitorError(t(`sharing.faults.${error.code}`, { replace: error.details })) : error;
