// The recording in progress.
import { lastActivity } from '../services/recorder';
import { autoSaved, liveRecording, recordedLines } from '../services/recording/state';
import { mirror, type StoreState } from './appStore';

export const selectLiveRecording = mirror('liveRecording', liveRecording);
export const selectRecordedLines = mirror('recordedLines', recordedLines);
export const selectAutoSaved = mirror('autoSaved', autoSaved);
export const selectLastActivity = mirror('lastActivity', lastActivity);
export const selectIsRecording = (state: StoreState) => selectLiveRecording(state) !== null;
