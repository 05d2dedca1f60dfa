// The phone's clipboard.
import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from './clipboard.types';

export const clipboard: Clipboard = { copy: async text => SystemClipboard.setString(text) };
