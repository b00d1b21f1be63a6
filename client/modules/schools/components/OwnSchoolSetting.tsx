import { useState } from 'react';
import { Card, ListItem, Picker } from '@/common/components';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { schoolStrings } from '@/i18n/en/schools';
import { useSchools } from '../hooks/useSchools';
import { useNameOwnSchool, useStoredOwnSchool } from '../services/api';

/** Where users correct the school that they once named. */
export function OwnSchoolSetting() {
  const { t } = useTranslation(schoolStrings);
  const { inUse, active, nameOf } = useSchools();
  const own = useStoredOwnSchool(inUse).data;
  const naming = useNameOwnSchool({ onError: toastFailure });
  const [picking, setPicking] = useState(false);
  if (!inUse || !own) return null;
  return (
    <Card flush>
      <ListItem
        icon="business-outline"
        title={t('own.title')}
        subtitle={own.assigned ? t('own.assigned') : undefined}
        value={nameOf(own.schoolId) ?? t('own.unset')}
        onPress={own.assigned ? undefined : () => setPicking(true)}
      />
      <Picker
        visible={picking}
        title={t('own.title')}
        options={active.map(({ id, name }) => ({ value: id, label: name }))}
        value={own.schoolId}
        onChange={(schoolId) => naming.mutate({ body: { schoolId } })}
        onClose={() => setPicking(false)}
      />
    </Card>
  );
}
