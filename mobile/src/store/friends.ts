// The visitor's friend groups and live shares.
import { uploadError } from '../services/friends/positionUploads';
import { friendState } from '../services/friends/state';
import { mirror, type StoreState } from './appStore';

export const selectFriends = mirror('friends', friendState);
export const selectUploadError = mirror('positionUploadError', uploadError);

export const selectOwnShare = (state: StoreState, groupId: string) =>
  selectFriends(state).shares.find(share => share.groupId === groupId);
