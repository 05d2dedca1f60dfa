// Mounted once: holds the drawing page, and opens the Import screen when a file arrives.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppSelector } from '../../store/appStore';
import { selectArrival } from '../../store/sharing';
import { StudioHost } from './StudioHost';

export function SharingHost() {
  const navigation = useNavigation();
  const arrivedPath = useAppSelector(state => selectArrival(state)?.path);
  useEffect(() => {
    if (arrivedPath) navigation.navigate('Import');
  }, [arrivedPath, navigation]);
  return <StudioHost />;
}
