// The phone's file picker.
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import type { DocumentPicker } from './documentPicker.types';
import { toDeviceError } from './errors';

export const documentPicker: DocumentPicker = {
  async pick() {
    try {
      const [{ uri, name, size }] = await pick();
      return { uri, name: name ?? '', sizeBytes: size };
    } catch (failure) {
      if (isErrorWithCode(failure) && failure.code === errorCodes.OPERATION_CANCELED) return null;
      throw toDeviceError(failure);
    }
  },
};
