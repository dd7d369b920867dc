import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Column } from '../ui/Stack';

/** A card of rows, with a divider between them. */
export function SettingsGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <Column gap="sm">
      {title ? (
        <AppText variant="label" role="heading" isMuted style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs, marginLeft: SPACING.sm },
});
