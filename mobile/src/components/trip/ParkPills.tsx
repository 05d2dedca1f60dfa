// Which of a trip's parks to work in. Nothing when there is only one.
import { useWords } from '../../hooks/useWords';
import { parkNameOf } from '../../services/trips/stops';
import { Pill, PillRow } from '../common';

interface ParkPillsProps {
  parkIds: readonly string[];
  value: string | undefined;
  onChange(parkId: string): unknown;
}

export function ParkPills({ parkIds, value, onChange }: ParkPillsProps) {
  const { say } = useWords();
  if (parkIds.length < 2) return null;
  return (
    <PillRow scrolls>
      {parkIds.map(id => (
        <Pill key={id} label={parkNameOf(id, say)} on={id === value} onPress={() => onChange(id)} />
      ))}
    </PillRow>
  );
}
