import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { isDedicationRequired } from '@/domain/dedication';
import type { CommemorativeRequest } from '@/domain/request';
import { isBlank } from '@/domain/text';
import { useSectionNavigation } from '@/hooks/useSectionNavigation';

/** Continue skips a tree's optional honoree, and adding one later would mean signing twice. */
export function MissingHonoreeNotice({ request }: { request: CommemorativeRequest }): ReactNode {
  const { openSection } = useSectionNavigation(request.id);
  const isSkipped = !isDedicationRequired(request.type) && isBlank(request.dedication.honoreeName);
  if (!isSkipped || request.signature) return null;
  return (
    <Notice
      icon="leaf-outline"
      message="Is the tree for someone? You can add their name, a species or a plaque before you sign."
      action={{ label: 'Add them first', onPress: () => openSection({ section: 'dedication' }) }}
    />
  );
}
