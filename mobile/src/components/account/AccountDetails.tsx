// The signed-in account: its name, its backup and the ways out.
import type { User } from '@guide/core/model';
import { useWords } from '../../hooks/useWords';
import { throwInWords } from '../../services/account/refusals';
import { renameAccount } from '../../services/account/signIn';
import { endSignIn } from '../../services/account/waysOut';
import { ask } from '../../services/prompts';
import { selectBackupTally } from '../../store/account';
import { useAppSelector } from '../../store/appStore';
import { ActionButton, GlyphButton, ItemCard, RenameSheet, useSheet } from '../common';
import { BackupCard } from './BackupCard';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountDetails({ user }: { user: User }) {
  const { t } = useWords();
  const rename = useSheet();
  const deletion = useSheet();
  const { waiting } = useAppSelector(selectBackupTally);

  async function leave() {
    const choice = await ask({
      title: t('account.out.title'),
      body: [t('account.out.body'), waiting > 0 && t('account.out.waiting', { count: waiting })]
        .filter(Boolean)
        .join('\n\n'),
      options: [
        { key: 'keep', label: t('account.out.keep') },
        { key: 'remove', label: t('account.out.remove') },
      ],
    });
    if (choice) await endSignIn(choice);
  }

  return (
    <>
      <ItemCard
        icon="account-circle"
        title={user.displayName}
        details={user.email}
        trailing={<GlyphButton icon="pencil-outline" label={t('common.rename')} onPress={rename.open} />}
      />
      <BackupCard />
      <ActionButton kind="outline" icon="logout" label={t('account.out.button')} onPress={leave} />
      <ActionButton
        kind="quietDestructive"
        icon="trash-can-outline"
        label={t('account.remove.button')}
        onPress={deletion.open}
      />
      <RenameSheet {...rename.props} name={user.displayName} onSave={name => renameAccount(name).catch(throwInWords)} />
      {deletion.props.visible && <DeleteAccountSheet email={user.email} onClose={deletion.close} />}
    </>
  );
}
