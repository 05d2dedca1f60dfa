// Which platform's address forms this phone takes.
import { Platform } from 'react-native';
import type { UrlDialect } from './urls';

export const urlDialect: UrlDialect = Platform.OS === 'ios' ? 'ios' : 'android';
