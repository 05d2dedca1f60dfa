// The heart on a park's page.
import { useWords } from '../../hooks/useWords';
import { toggleFavourite } from '../../services/favourites';
import { useAppSelector } from '../../store/appStore';
import { selectFavouriteParkIds } from '../../store/catalogSelectors';
import { palette } from '../../theme';
import { GlyphButton } from '../common';

export function FavouriteButton({ parkId }: { parkId: string }) {
  const { t } = useWords();
  const on = useAppSelector(selectFavouriteParkIds).includes(parkId);
  return (
    <GlyphButton
      floating
      icon={on ? 'heart' : 'heart-outline'}
      color={on ? palette.destructiveText : undefined}
      label={t(on ? 'parks.park.unfavourite' : 'parks.park.favourite')}
      onPress={() => toggleFavourite(parkId)}
    />
  );
}
