import { useAppNavigation, useParams } from '@/common/navigation';
import { AssetView } from '../components/AssetView';

export function AssetScreen() {
  const navigation = useAppNavigation();
  return <AssetView id={useParams<'Asset'>().id} onOpenPerson={(id) => navigation.navigate('Person', { id })} />;
}
