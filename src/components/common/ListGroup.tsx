import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/metrics';
import { Divider } from './Divider';
import { Surface } from './Surface';

/** A surface with a divider between its rows. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <Surface padding="none" gap="none" style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Surface>
  );
}

const styles = StyleSheet.create({ group: { paddingHorizontal: spacing.lg } });
