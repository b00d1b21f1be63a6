import { useParams } from '@/common/navigation';
import { UserDetail } from '../components/UserDetail';

export function UserScreen() {
  const { id } = useParams<'User'>();
  return <UserDetail key={id} id={id} />;
}
