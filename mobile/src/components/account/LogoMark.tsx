import { Image } from 'expo-image';
import type { ReactElement } from 'react';

/** The white mark, for a gradient background. */
export function LogoMark({ size }: { size: number }): ReactElement {
  return <Image source={require('../../../assets/logo.svg')} aria-hidden style={{ width: size, height: size }} />;
}
