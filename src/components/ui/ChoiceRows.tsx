import type { ReactNode } from 'react';

import { Mark } from './Mark';
import { Row } from './Row';

interface ChoiceRowProps {
  title: string;
  subtitle?: string | null;
  isChecked: boolean;
  onPress: () => void;
}

export function CheckboxRow({ isChecked, ...props }: ChoiceRowProps): ReactNode {
  const mark = <Mark state={isChecked ? 'checked' : 'unchecked'} />;
  return <Row {...props} role="checkbox" aria-checked={isChecked} leading={mark} trailing={null} />;
}

export function RadioRow({ isChecked, ...props }: ChoiceRowProps): ReactNode {
  const mark = <Mark state={isChecked ? 'selected' : 'empty'} />;
  return <Row {...props} role="radio" aria-checked={isChecked} leading={mark} trailing={null} />;
}
