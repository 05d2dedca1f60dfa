// Copies text for the visitor, and says so.
import { clipboard } from '../device/clipboard';
import { t } from '../i18n';
import { toast } from './prompts';

export async function copyText(text: string): Promise<void> {
  await clipboard.copy(text);
  toast(t('common.copied'));
}
