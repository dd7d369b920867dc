import type { ComponentProps, ReactElement } from 'react';
import { AppText } from '../ui/AppText';

const MAX_DRIVING_FONT_SCALE = 1.15;

/** Text over the navigation map. It is already large, and scaling it fully would hide the road. */
export function DrivingText(textProps: ComponentProps<typeof AppText>): ReactElement {
  return <AppText maxFontSizeMultiplier={MAX_DRIVING_FONT_SCALE} {...textProps} />;
}
