import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CityPageRow } from '@/components/CityPageRow';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import type { RootNavigation } from '@/navigation/routes';

interface SendingOptionsProps {
  requestId: string;
  onEmail: () => void;
}

export function SendingOptions({ requestId, onEmail }: SendingOptionsProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  return (
    <RowGroup>
      <CityPageRow title="Check the City’s page" />
      <Row
        icon="mail-outline"
        title="E-mail your request"
        subtitle="Opens a draft with the PDF attached"
        onPress={onEmail}
      />
      <Row
        icon="copy-outline"
        title="Copy your answers"
        subtitle="If the City asks for its own form"
        onPress={() => navigation.navigate('CopyAnswers', { requestId })}
      />
    </RowGroup>
  );
}
