import { View } from 'react-native';
import { Banner, Button, Sheet, Text } from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { offlineStrings } from '@/i18n/en/offline';
import { showsReplies, UnseenReplies } from '@/modules/tickets/components/UnseenReplies';
import { useReapplying } from '../hooks/useReapplying';
import { useUnsentActions } from '../hooks/useUnsentActions';
import type { Conflict } from '../services/items';
import { FieldValue, type FieldValueProps } from './FieldValue';

type SideProps = FieldValueProps & { title: string; by: string; at: string | null; testID: string };

function Side({ title, by, at, testID, ...value }: SideProps) {
  const { t } = useTranslation(offlineStrings);
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.side}>
      <Text variant="overline" color="secondary">
        {title}
      </Text>
      <FieldValue {...value} />
      {at && (
        <Text variant="caption" color="secondary">
          {t('conflict.by', { name: by, time: formatDateTime(at) })}
        </Text>
      )}
    </View>
  );
}

/** What a change ran into, and both versions of its field. Either choice ends the conflict, and with it the sheet. */
export function ConflictSheet({ conflict, onClose }: { conflict: Conflict; onClose: () => void }) {
  const { t } = useTranslation(offlineStrings);
  const styles = useStyles();
  const actions = useUnsentActions();
  const { field, to } = conflict.body;
  const { detail, serverSide } = conflict.refusal;
  const { value, valueName, byName, at } = serverSide;
  const { ticket, obstacle } = useReapplying(conflict);
  return (
    <Sheet
      testID="conflict"
      title={t('conflict.title')}
      onClose={onClose}
      footer={
        <>
          {!obstacle && (
            <Button
              label={t('conflict.reapply')}
              disabled={!showsReplies(ticket, serverSide)}
              onPress={() => actions.retry(conflict)}
            />
          )}
          <Button variant="tinted" label={t('conflict.keep')} onPress={() => actions.keepServerVersion(conflict)} />
        </>
      }
    >
      <Text variant="bodySmall" color="secondary">
        {conflict.label}
      </Text>
      <Text>{detail}</Text>
      <UnseenReplies ticket={ticket} serverSide={serverSide} />
      <View style={styles.sides}>
        <Side
          testID="conflict-server"
          title={t('conflict.server')}
          field={field}
          value={value}
          name={valueName}
          by={byName ?? t('conflict.automatic')}
          at={at}
        />
        <Side
          testID="conflict-yours"
          title={t('conflict.yours')}
          field={field}
          value={to}
          name={conflict.shown?.toName}
          by={t('conflict.you')}
          at={conflict.createdAt}
        />
      </View>
      {obstacle && <Banner message={obstacle} />}
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  sides: { flexDirection: 'row', gap: space.sm },
  side: { flex: 1, gap: space.sm, padding: space.md, borderRadius: radius.row, backgroundColor: colors.well },
}));
