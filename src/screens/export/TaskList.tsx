import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Mark } from '@/components/ui/Mark';
import { Row } from '@/components/ui/Row';
import type { ExportTask } from '@/domain/exportTasks';

interface TaskListProps {
  tasks: ExportTask[];
  onOpen: (task: ExportTask) => void;
}

export function TaskList({ tasks, onOpen }: TaskListProps): ReactNode {
  return (
    <RowGroup>
      {tasks.map((task) => (
        <Row
          key={`${task.title} ${task.detail}`}
          title={task.title}
          subtitle={task.detail}
          leading={<Mark state={task.isSectionEmpty ? 'empty' : 'warning'} />}
          onPress={() => onOpen(task)}
        />
      ))}
    </RowGroup>
  );
}
