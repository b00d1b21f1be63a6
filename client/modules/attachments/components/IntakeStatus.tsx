import { Banner } from '@/common/components';
import { onPlainHttp } from '@/common/device/plainHttp';
import { useTranslation } from '@/i18n';
import { attachmentStrings } from '@/i18n/en/attachments';
import type { FileIntake } from '../hooks/useFileIntake';
import { CameraScreen } from './CameraScreen';

/** What is being prepared, what was left out and why, and the camera while it is open. */
export function IntakeStatus({ intake }: { intake: FileIntake }) {
  const { t } = useTranslation(attachmentStrings);
  const { preparing, problems, blocked, cameraOpen } = intake;
  return (
    <>
      {preparing > 0 && (
        <Banner tone="indigo" icon="hourglass-outline" message={t('preparing', { count: preparing })} />
      )}
      {problems.length > 0 && (
        <Banner
          tone="red"
          message={problems.join('\n')}
          action={{ label: t('problem.dismiss'), onPress: intake.dismiss }}
        />
      )}
      {blocked && (
        <Banner
          message={t(`problem.${blocked === 'camera' && onPlainHttp ? 'needsHttps' : blocked}`)}
          action={{ label: t('problem.chooseFile'), onPress: () => intake.open('file') }}
        />
      )}
      {cameraOpen && <CameraScreen intake={intake} />}
    </>
  );
}
