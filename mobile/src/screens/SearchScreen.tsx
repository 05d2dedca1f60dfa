// The Search tab.
import type { Destination } from '@guide/core/search';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { Page } from '../components/common';
import { mapTarget } from '../components/search/destinationLabels';
import { DestinationFinder } from '../components/search/DestinationFinder';
import { useDestinationSearch } from '../hooks/useDestinationSearch';

export function SearchScreen({ route: { params } }: ScreenProps<'Search'>) {
  const navigation = useNavigation();
  const search = useDestinationSearch();
  const box = useRef<TextInput>(null);
  const { reset } = search;

  // Each arrival with parameters is a new search, even when they are the same ones again.
  useEffect(() => {
    if (params?.query === undefined && params?.start === undefined) return undefined;
    reset({ text: params.query ?? '', nearMe: params.start === 'near' });
    // The box cannot take the focus until its tab is showing.
    const frame = requestAnimationFrame(() => params.start === 'typing' && box.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [params, reset]);

  const open = (destination: Destination) => {
    if (destination.kind === 'park') navigation.navigate('Park', { parkId: destination.id });
    else if (destination.kind === 'trail') navigation.navigate('Trail', { trailId: destination.id });
    else navigation.navigate('Map', mapTarget(destination));
  };

  return (
    <Page fixed>
      <DestinationFinder search={search} onOpen={open} boxRef={box} />
    </Page>
  );
}
