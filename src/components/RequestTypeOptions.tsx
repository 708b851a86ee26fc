import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { REQUEST_TYPE_LABELS } from '@/domain/labels';
import { REQUEST_TYPES, type RequestType } from '@/domain/request';
import { createStylesHook } from '@/hooks/useColors';

import { TypeIllustration } from './illustrations/TypeIllustration';
import { Card } from './ui/Card';
import { Mark } from './ui/Mark';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

const DESCRIPTIONS: Record<RequestType, string> = {
  tree: 'A tree planted in a park',
  bench: 'A new bench with your plaque',
  bench_plaque: 'Your plaque on an existing bench',
};

interface RequestTypeOptionsProps {
  selectedType: RequestType | null;
  onSelect: (type: RequestType) => void;
}

export function RequestTypeOptions({ selectedType, onSelect }: RequestTypeOptionsProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Request type" style={styles.group}>
      {REQUEST_TYPES.map((type) => (
        <Card key={type} style={[styles.card, type === selectedType && styles.selectedCard]}>
          <Touchable
            role="radio"
            aria-checked={type === selectedType}
            accessibilityLabel={`${REQUEST_TYPE_LABELS[type]}, ${DESCRIPTIONS[type]}`}
            onPress={() => onSelect(type)}
            style={styles.option}
          >
            <TypeIllustration type={type} size={72} />
            <View style={styles.texts}>
              <Text variant="name">{REQUEST_TYPE_LABELS[type]}</Text>
              <Text variant="secondary" color="textSecondary">
                {DESCRIPTIONS[type]}
              </Text>
            </View>
            <Mark state={type === selectedType ? 'selected' : 'empty'} />
          </Touchable>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { gap: SPACING.md },
  card: { borderWidth: 2, borderColor: colors.surface },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 10 },
  texts: { flex: 1 },
}));
