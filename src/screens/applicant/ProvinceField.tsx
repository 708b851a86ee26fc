import { useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { RadioRow } from '@/components/ui/ChoiceRows';
import { Field, useInputOutline } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PROVINCE_NAMES } from '@/constants/provinces';
import type { Applicant } from '@/domain/request';

export function ProvinceField({ form }: { form: UseFormReturn<Applicant> }): ReactNode {
  const province = useWatch({ control: form.control, name: 'province' });
  const [isOpen, setIsOpen] = useState(false);
  const outline = useInputOutline(isOpen, false);

  function selectProvince(code: string): void {
    form.setValue('province', code);
    setIsOpen(false);
  }

  return (
    <Field label="Province">
      <Touchable
        accessibilityLabel={`Province, ${PROVINCE_NAMES[province]}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={outline}
      >
        <Text style={styles.value}>{province}</Text>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      {isOpen && (
        <Sheet title="Province or territory" onClose={() => setIsOpen(false)}>
          {Object.entries(PROVINCE_NAMES).map(([code, name]) => (
            <RadioRow
              key={code}
              title={name}
              isChecked={code === province}
              onPress={() => selectProvince(code)}
            />
          ))}
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
