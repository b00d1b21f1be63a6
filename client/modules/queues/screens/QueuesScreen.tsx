import type { Queue } from '@schooldesk/contract/queues/schemas';
import { useState } from 'react';
import { Card, ListItem, QueryState, Screen } from '@/common/components';
import { useTranslation } from '@/i18n';
import { queueStrings } from '@/i18n/en/queues';
import { hasNobodyAble, summaryOf } from '@/modules/users/services/members';
import { QueueSheet } from '../components/QueueSheet';
import { useAllQueues } from '../services/api';

export function QueuesScreen() {
  const { t } = useTranslation(queueStrings);
  const queues = useAllQueues();
  const [editing, setEditing] = useState<{ queue?: Queue }>();
  const add = { label: t('add'), onPress: () => setEditing({}) };
  return (
    <Screen readable title={t('title')} add={add}>
      <QueryState query={queues}>
        {({ items }) => (
          <Card flush>
            {items.map((queue) => (
              <ListItem
                key={queue.id}
                icon={hasNobodyAble(queue.members) ? 'warning-outline' : 'file-tray-outline'}
                title={queue.name}
                subtitle={summaryOf('queue', queue.members)}
                value={t(`kinds.${queue.kind}`)}
                onPress={() => setEditing({ queue })}
              />
            ))}
          </Card>
        )}
      </QueryState>
      {editing && <QueueSheet queue={editing.queue} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
