import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Sheet, SheetBody } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { parsePostalPrefix } from '@/domain/postalPrefix';
import { useAppState } from '@/hooks/useAppStore';

import { OfflineNotice } from './LookupNotices';
import type { DistanceSort } from './useDistanceSort';

const MALFORMED_CODE_MESSAGE = 'Enter a code like M4K or M4K 1A1';

interface DistanceSheetProps {
  distanceSort: DistanceSort;
  applicantPostalCode: string;
  onClose: () => void;
}

function PostalCodeForm({ onSubmit }: { onSubmit: (prefix: string) => void }): ReactNode {
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const prefix = parsePostalPrefix(text);

  function handleSubmit(): void {
    if (prefix) onSubmit(prefix);
    else setHasSubmitted(true);
  }

  return (
    <>
      <TextField
        label="Postal code"
        placeholder="The first three characters will do"
        autoCapitalize="characters"
        autoComplete="postal-code"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        value={text}
        error={hasSubmitted && !prefix ? MALFORMED_CODE_MESSAGE : null}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <Button label="Show nearest first" onPress={handleSubmit} />
    </>
  );
}

export function DistanceSheet(props: DistanceSheetProps): ReactNode {
  const { distanceSort, applicantPostalCode, onClose } = props;
  const lastPrefix = useAppState((state) => state.settings.lastPostalCode);
  const applicantPrefix = parsePostalPrefix(applicantPostalCode);

  function selectPrefix(prefix: string | null): void {
    distanceSort.setPrefix(prefix);
    onClose();
  }

  return (
    <Sheet title="Sort by distance" onClose={onClose}>
      <SheetBody>
        {distanceSort.isOffline && <OfflineNotice />}
        {(lastPrefix ?? applicantPrefix) !== null && (
          <ChipRow>
            {lastPrefix !== null && lastPrefix !== applicantPrefix && (
              <Chip
                icon="time-outline"
                label={`Last used: ${lastPrefix}`}
                onPress={() => selectPrefix(lastPrefix)}
              />
            )}
            {applicantPrefix !== null && (
              <Chip
                icon="home-outline"
                label={`Your address: ${applicantPrefix}`}
                onPress={() => selectPrefix(applicantPrefix)}
              />
            )}
          </ChipRow>
        )}
        <PostalCodeForm onSubmit={selectPrefix} />
        {distanceSort.prefix !== null && (
          <TextButton label="Sort by name instead" onPress={() => selectPrefix(null)} />
        )}
      </SheetBody>
    </Sheet>
  );
}
