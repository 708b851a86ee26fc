import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Mark } from '@/components/ui/Mark';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';

export function UnreadableRequestCard({ onDelete }: { onDelete: () => void }): ReactNode {
  return (
    <Card>
      <Row
        leading={<Mark state="warning" />}
        title="Couldn’t open this request"
        subtitle="Its saved details are damaged. Your other requests are not affected."
        trailing={
          <TextButton
            label="Delete"
            accessibilityLabel="Delete the request that couldn’t be opened"
            color="error"
            onPress={onDelete}
          />
        }
      />
    </Card>
  );
}
