import type { School } from '@schooldesk/contract/schools/schemas';
import type { Ticket } from '@schooldesk/contract/tickets/schemas';
import { useCategories } from '@/modules/schools/hooks/useCategories';
import { useOwnSchool } from '@/modules/schools/hooks/useOwnSchool';
import { useSchools } from '@/modules/schools/hooks/useSchools';
import type { Choices } from '@/modules/schools/services/choices';

type Place = Pick<Ticket, 'schoolId' | 'categoryId'>;

/** One that was retired while the draft waited is neither shown nor sent. */
const offered = ({ inUse, active }: Choices<School>, id?: string | null) =>
  inUse ? active.find((entry) => entry.id === id)?.id : undefined;

/** A new ticket's school and category. For staff the school stays open, since the server knows the requester's. */
export function useTicketPlace(typed: Place, origin: Place, works: boolean) {
  const schools = useSchools();
  const categories = useCategories();
  const ownSchoolId = useOwnSchool();
  const schoolId =
    offered(schools, typed.schoolId) ?? offered(schools, origin.schoolId) ?? (works ? null : ownSchoolId);
  return {
    schoolId: schoolId ?? undefined,
    categoryId: typed.categoryId === null ? null : offered(categories, typed.categoryId ?? origin.categoryId),
    lacksSchool: !works && schools.inUse && !schoolId,
  };
}
