// Edits one name.
import { TitleSchema } from '@guide/core/model';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useWords } from '../../hooks/useWords';
import { attempt } from '../../services/prompts';
import { ActionButton } from './ActionButton';
import { BoundField } from './Field';
import { Sheet } from './Sheet';

const NameForm = v.object({ name: TitleSchema });

interface RenameSheetProps {
  visible: boolean;
  name: string;
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

export function RenameSheet({ visible, name, onSave, onClose }: RenameSheetProps) {
  const { t } = useWords();
  const { control, handleSubmit } = useForm({ resolver: valibotResolver(NameForm), values: { name } });
  const save = handleSubmit(async values => {
    await onSave(values.name);
    onClose();
  });
  return (
    <Sheet
      visible={visible}
      title={t('common.rename')}
      onClose={onClose}
      holdsTyping
      footer={<ActionButton label={t('common.save')} onPress={save} />}
    >
      <BoundField
        control={control}
        name="name"
        label={t('common.name')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void attempt(save)}
      />
    </Sheet>
  );
}
