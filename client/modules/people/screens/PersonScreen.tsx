import { useAppNavigation, useParams } from '@/common/navigation';
import { PersonView } from '../components/PersonView';

export function PersonScreen() {
  const navigation = useAppNavigation();
  return <PersonView id={useParams<'Person'>().id} onOpenAsset={(id) => navigation.navigate('Asset', { id })} />;
}
