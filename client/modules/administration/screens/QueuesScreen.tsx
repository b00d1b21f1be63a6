import type { Queue } from '@schooldesk/contract/queues/schemas';
import { useState } from 'react';
import { Card, ListItem, QueryState, Screen } from '@/common/components';
import { t } from '@/i18n/en/administration';
import { useApiQuery } from '@/sync';
import { QueueSheet } from '../components/QueueSheet';

export function QueuesScreen() {
  const queues = useApiQuery('GET /all-queues', { topic: 'access' });
  const [editing, setEditing] = useState<{ queue?: Queue }>();
  const add = { label: t('queues.add'), onPress: () => setEditing({}) };
  return (
    <Screen readable title={t('queues.title')} add={add}>
      <QueryState query={queues}>
        {({ items }) => (
          <Card flush>
            {items.map((queue) => (
              <ListItem
                key={queue.id}
                icon="file-tray-outline"
                title={queue.name}
                subtitle={queue.members.map(({ name }) => name).join(', ') || t('queues.noMembers')}
                value={t(`queues.kinds.${queue.kind}`)}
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
