import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps {
  children: ReactNode;
  title?: string;
}

/** A card of rows with a divider between direct children. */
export function ListGroup({ children, title }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? (
        <AppText role="heading" variant="section">
          {title}
        </AppText>
      ) : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  card: { padding: 0, overflow: 'hidden' },
});
