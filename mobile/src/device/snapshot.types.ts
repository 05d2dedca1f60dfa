// The park list that a build carries, if it carries one.
import type { ContentSnapshot } from '@guide/core/model';

export type Snapshot = ContentSnapshot | null;
