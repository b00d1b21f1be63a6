import { useAppNavigation, useParams } from '@/common/navigation';
import { AssetView } from '../components/AssetView';
import { PersonView } from '../components/PersonView';

export function AssetScreen() {
  const navigation = useAppNavigation();
  return <AssetView id={useParams<'Asset'>().id} onOpenPerson={(id) => navigation.navigate('Person', { id })} />;
}

export function PersonScreen() {
  const navigation = useAppNavigation();
  return <PersonView id={useParams<'Person'>().id} onOpenAsset={(id) => navigation.navigate('Asset', { id })} />;
}
