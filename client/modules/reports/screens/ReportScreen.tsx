import { useAppNavigation, useParams } from '@/common/navigation';
import { ReportDetail } from '../components/ReportDetail';

export function ReportScreen() {
  const navigation = useAppNavigation();
  return <ReportDetail id={useParams<'Report'>().id} onDeleted={() => navigation.goBack()} />;
}
