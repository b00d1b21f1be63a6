import type { ManagedUser } from '@schooldesk/contract/users/schemas';
import { useEffect } from 'react';
import { Banner, Button, Loading, Sheet, Text } from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { copyText } from '@/common/device/clipboard';
import { errorMessage } from '@/common/errors';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { userStrings } from '@/i18n/en/users';
import { useCreatePasswordLink } from '../services/api';

/** Makes a new link for the user as it opens. */
export function LinkSheet({
  user: { id, name, email, hasPassword },
  onClose,
}: {
  user: ManagedUser;
  onClose: () => void;
}) {
  const { t } = useTranslation(userStrings);
  const { t: common } = useTranslation(commonStrings);
  const styles = useStyles();
  const { mutate, data: link, error } = useCreatePasswordLink();
  useEffect(() => mutate({ params: { id } }), [mutate, id]);
  return (
    <Sheet
      title={t(hasPassword ? 'link.reset' : 'link.invitation')}
      onClose={onClose}
      footer={
        <>
          {link && <Button icon="copy-outline" label={t('link.copy')} onPress={() => copyText(link.url)} />}
          {error && <Button label={common('tryAgain')} onPress={() => mutate({ params: { id } })} />}
          <Button variant="tinted" label={common('done')} onPress={onClose} />
        </>
      }
    >
      {link?.mailed && <Banner tone="green" icon="mail-outline" message={t('link.mailed', { email })} />}
      <Text>{t('link.lead', { name })}</Text>
      {link ? (
        <>
          <Text selectable variant="code" testID="account-link" style={styles.link}>
            {link.url}
          </Text>
          <Text variant="bodySmall" color="secondary">
            {t('link.expiry', { when: formatDateTime(link.expiresAt) })}
          </Text>
        </>
      ) : error ? (
        <Banner tone="red" message={errorMessage(error)} />
      ) : (
        <Loading rows={1} />
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  link: { padding: space.md, borderRadius: radius.well, backgroundColor: colors.well },
}));
