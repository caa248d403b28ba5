import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="bodyStrong" color="textSecondary">
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { padding: 0, overflow: 'hidden' },
});
