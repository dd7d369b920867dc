import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import logoSource from '../../../assets/logo.svg';

/** The white mark, for a gradient background. */
export function LogoMark({ size }: { size: number }): ReactElement {
  return <Image source={logoSource} aria-hidden style={{ width: size, height: size }} />;
}
