// The sheets that make a group and join one.
import { INVITE_CODE_LENGTH, JoinGroupSchema, NewGroupSchema, type FriendGroup } from '@guide/core/model';
import { useWords } from '../../hooks/useWords';
import { createGroup, joinGroup } from '../../services/friends/groups';
import { FormSheet } from '../account/FormSheet';
import { useServerForm } from '../account/useServerForm';
import { BoundField } from '../common';

interface GroupSheetProps {
  onDone(group: FriendGroup): void;
  onClose(): void;
}

export function NewGroupSheet({ onDone, onClose }: GroupSheetProps) {
  const { t } = useWords();
  const { control, problem, submit } = useServerForm(NewGroupSchema, {
    defaultValues: { name: '' },
    send: ({ name }) => createGroup(name).then(onDone),
  });
  const action = { label: t('friends.create.confirm'), onPress: submit };
  return (
    <FormSheet title={t('friends.create.title')} problem={problem} action={action} onClose={onClose}>
      <BoundField
        control={control}
        name="name"
        label={t('friends.create.name')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}

export function JoinGroupSheet({ onDone, onClose }: GroupSheetProps) {
  const { t } = useWords();
  const { control, problem, submit } = useServerForm(JoinGroupSchema, {
    defaultValues: { code: '' },
    send: ({ code }) => joinGroup(code).then(onDone),
    blame: { unknown_code: 'code' },
  });
  const action = { label: t('friends.join.confirm'), onPress: submit };
  return (
    <FormSheet title={t('friends.join.title')} problem={problem} action={action} onClose={onClose}>
      <BoundField
        control={control}
        name="code"
        label={t('friends.invite.title')}
        hint={t('friends.join.hint')}
        invalid={t('friends.join.rule', { length: INVITE_CODE_LENGTH })}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
