import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useColors';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children, ...props }: ViewProps): ReactNode {
  return (
    <Card {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.divider },
}));
