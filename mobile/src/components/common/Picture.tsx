// One of the agency's pictures: blurred at first, then sharp, and kept for use offline.
import type { PictureWidth } from '@guide/core/model';
import { toByteArray } from 'base64-js';
import { useEffect, useMemo, useReducer, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';
import { useOnline } from '../../hooks/useOnline';
import { bestPictureUri, savedPicturePath, savePicture } from '../../services/pictureCache';
import { useAppSelector } from '../../store/appStore';
import { selectCovers } from '../../store/catalogSelectors';
import { palette } from '../../theme';

interface PictureProps {
  picture: { url: string; thumbhash?: string } | undefined;
  width: PictureWidth;
  /** What it shows. Without it, screen readers skip the picture. */
  label?: string;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** The best copy on the phone, which improves once a download ends. */
export function usePictureUri(url: string | undefined, width: PictureWidth): string | undefined {
  const online = useOnline();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    // A failure leaves the smaller copy or the blur in place.
    if (url && online && !savedPicturePath(url, width)) savePicture(url, width).then(redraw, () => undefined);
  }, [url, width, online]);
  return url ? bestPictureUri(url, width) : undefined;
}

export function Picture({ picture, width, label, fit = 'cover', style, children }: PictureProps) {
  const uri = usePictureUri(picture?.url, width);
  const hash = !uri && picture?.thumbhash;
  const blur = useMemo(() => hash && thumbHashToDataURL(toByteArray(hash)), [hash]);
  return (
    <View style={[fit === 'cover' && styles.frame, style]}>
      {blur ? <Image source={{ uri: blur }} resizeMode={fit} aria-hidden style={StyleSheet.absoluteFill} /> : null}
      {uri && (
        <Image
          source={{ uri }}
          resizeMode={fit}
          accessible={!!label}
          aria-label={label}
          aria-hidden={!label}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

export function ParkCover({ parkId, ...rest }: { parkId: string | null | undefined } & Omit<PictureProps, 'picture'>) {
  return <Picture picture={useAppSelector(state => selectCovers(state).get(parkId ?? ''))} {...rest} />;
}

const styles = StyleSheet.create({ frame: { backgroundColor: palette.raised, overflow: 'hidden' } });
