// Chooses where a suggested walk starts.
import { useWords } from '../../hooks/useWords';
import { ItemRow, Sheet, Txt } from '../common';
import type { Start } from './useStarts';

const LISTED_MAX = 40;

export function StartSheet({
  title,
  starts,
  onChoose,
  onClose,
}: {
  title?: string;
  starts: Start[];
  onChoose(start: Start): void;
  onClose(): void;
}) {
  const { t } = useWords();
  return (
    <Sheet visible title={title ?? t('trips.suggest.startAt')} onClose={onClose}>
      <Txt variant="detail">{t('trips.suggest.orTap')}</Txt>
      {starts.slice(0, LISTED_MAX).map(start => (
        <ItemRow
          key={start.id}
          icon={start.icon}
          title={start.name}
          details={start.where?.()}
          onPress={() => {
            onChoose(start);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
