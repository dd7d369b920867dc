import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface PhotoThumbnailProps {
  source: ImageSource;
  index: number;
  style: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The icon shows while the photo loads, and stays when it cannot. */
export function PhotoThumbnail({ source, index, style, onPress }: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const { tint, text } = useTheme().tones.neutral;
  return (
    <Touchable
      aria-label={t('reports.photos.label', { number: index + 1 })}
      style={[styles.thumbnail, { backgroundColor: tint }, style]}
      onPress={onPress}
    >
      <Icon name="image-outline" size={28} color={text} />
      <Image source={source} recyclingKey={source.uri} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RADII.input },
});
