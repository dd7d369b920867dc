import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export function SectionHeading({ title, note }: { title: string; note?: string }): ReactElement {
  return (
    <View>
      <AppText variant="subtitle" role="heading">
        {title}
      </AppText>
      {note ? (
        <AppText variant="detail" isMuted>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}
